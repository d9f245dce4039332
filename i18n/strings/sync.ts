const en = {
  status: {
    synced: 'All sent',
    pending: '{{itemCount}} pending',
    failed: '{{itemCount}} failed',
    offline: 'Offline',
  },
  banner: {
    message_one: "{{count}} record couldn't be sent.",
    message_other: "{{count}} records couldn't be sent.",
    action: 'View',
  },
  list: {
    title: 'Failed items',
    explanation: "These changes aren't in your records. Fix the cause and retry, or discard them.",
    emptyTitle: 'No failed items',
    savedAt: 'Saved {{dateTime}}',
    retry: 'Retry',
    retrying: 'Sending it again',
    discard: 'Discard',
    discardTitle: 'Discard this item?',
    discardMessage: "It will be removed from this phone and can't be recovered.",
    discardConfirm: 'Discard item',
  },
  mutations: {
    saveAccount: 'Profile and settings',
    saveProject: 'Project details',
    clockIn: 'Clock-in',
    saveAttendance: 'Work times',
    deleteAttendance: 'Deleting work times',
    saveEntry: 'Journal entry',
    deleteEntry: 'Deleting a journal entry',
  },
  details: {
    units: '{{units}} units',
    wage: 'Daily wage {{wage}}',
    startDate: 'Starts {{date}}',
    endDate: 'Ends {{date}}',
    sitePoint: 'Site point {{latitude}}, {{longitude}}',
    radius: 'Radius {{radius}} m',
    archived: 'Archived',
  },
};

const ko: typeof en = {
  status: {
    synced: '전송 완료',
    pending: '전송 대기 {{itemCount}}',
    failed: '전송 실패 {{itemCount}}',
    offline: '연결 안 됨',
  },
  banner: {
    message_one: '기록 {{count}}건을 보내지 못했어요.',
    message_other: '기록 {{count}}건을 보내지 못했어요.',
    action: '보기',
  },
  list: {
    title: '전송 실패',
    explanation:
      '아래 내용은 기록에 반영되지 않았어요. 원인을 해결한 뒤 다시 보내거나 지워 주세요.',
    emptyTitle: '보내지 못한 기록이 없어요',
    savedAt: '{{dateTime}} 저장',
    retry: '다시 보내기',
    retrying: '다시 보낼게요',
    discard: '지우기',
    discardTitle: '이 기록을 지울까요?',
    discardMessage: '휴대폰에서 지워지고, 되돌릴 수 없어요.',
    discardConfirm: '기록 지우기',
  },
  mutations: {
    saveAccount: '내 정보와 설정',
    saveProject: '현장 정보',
    clockIn: '출근 기록',
    saveAttendance: '출퇴근 기록',
    deleteAttendance: '출퇴근 기록 삭제',
    saveEntry: '작업일지',
    deleteEntry: '작업일지 삭제',
  },
  details: {
    units: '{{units}}공수',
    wage: '일당 {{wage}}',
    startDate: '{{date}} 시작',
    endDate: '{{date}} 종료',
    sitePoint: '현장 위치 {{latitude}}, {{longitude}}',
    radius: '반경 {{radius}}m',
    archived: '현장 종료',
  },
};

export const syncStrings = { en, ko };

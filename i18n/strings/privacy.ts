const en = {
  title: 'Privacy notice',
  summary:
    'Your team and your company never see the wages, pay or coordinates in your journal. The app has no ads and no trackers.',
  sections: { stored: 'What is stored', visibility: 'Who sees it', deletion: 'How to delete it' },
  items: {
    account: {
      title: 'Your account',
      text: "Your phone number or e-mail, name, trade, language, notification settings and the phone's notification address.",
    },
    journal: {
      title: 'Your journal',
      text: 'Projects, clock times, work units, wages, payments, expenses, notes and photos. The place where a photo was taken is removed from it.',
    },
    location: {
      title: 'Your location',
      text: "Read once when you clock in or set a site's point, and never in the background. You can clock in without it.",
    },
    teamContent: {
      title: 'Team and company records',
      text: 'Tasks, TBM reports, team photos, listings, applications, and the contracts and payslips that a company issues to you.',
    },
    storage: {
      title: 'Where and for how long',
      text: "On this phone and on Harupum's server, until you delete them.",
    },
    onlyYou: {
      title: 'Only you',
      text: 'Personal projects, and on any project your coordinates, wage, pay, payments, expenses, notes and journal photos.',
    },
    teammates: {
      title: 'Teammates',
      text: "Your name, trade and role, and the team's tasks, photos and TBM reports.",
    },
    leader: {
      title: 'The team leader',
      text: 'Also your clock times and work units on that project, whether you clocked in on site, and whether the day was closed automatically.',
    },
    company: {
      title: 'A linked, verified company',
      text: 'Your name, trade, role and partly hidden phone number or e-mail, submitted TBM reports, and its own tasks and documents. From the day of linking, the same attendance as the leader.',
    },
    recruiting: {
      title: 'When you apply or recruit',
      text: 'The leader of a team that you apply to sees your name, trade and phone number or e-mail. Every user can see a listing that you publish.',
    },
    signOut: {
      title: 'From this phone',
      text: 'Choose Sign out in Settings. Your records stay on the server.',
    },
    deleteAccount: {
      title: 'From the server too',
      text: 'Choose Delete account in Settings. You can save your records as a CSV file first.',
    },
    deleted: {
      title: 'Deleted with your account',
      text: 'Your profile, journal, journal photos, documents and applications.',
    },
    kept: {
      title: 'Stays with the team',
      text: 'Team photos and submitted TBM reports, without your name.',
    },
    teams: {
      title: 'Teams that you lead',
      text: 'The longest-standing member becomes leader. A team with no one else is deleted, or archived if linked.',
    },
  },
};

const ko: typeof en = {
  title: '개인정보 안내',
  summary:
    '내가 적은 일당과 받은 돈, 내 좌표는 팀과 건설사에 보이지 않아요. 광고나 추적 도구도 없어요.',
  sections: {
    stored: '무엇을 저장하나요?',
    visibility: '누가 볼 수 있나요?',
    deletion: '어떻게 지우나요?',
  },
  items: {
    account: {
      title: '계정',
      text: '휴대폰 번호나 이메일, 이름, 직종, 언어, 알림 설정과 알림을 받을 기기 주소를 저장해요.',
    },
    journal: {
      title: '작업일지',
      text: '현장, 출퇴근 시각, 공수, 일당, 받은 돈, 경비, 메모, 사진을 저장해요. 사진에 담긴 촬영 위치는 지워요.',
    },
    location: {
      title: '위치',
      text: '출근할 때와 현장 위치를 정할 때 한 번씩만 확인해요. 앱을 쓰지 않을 때는 확인하지 않고, 위치 없이도 출근할 수 있어요.',
    },
    teamContent: {
      title: '팀과 건설사 기록',
      text: '작업, TBM 일지, 팀 사진, 모집 글과 지원 내역, 건설사가 보낸 근로계약서와 임금명세서를 저장해요.',
    },
    storage: {
      title: '보관 장소와 기간',
      text: '내가 지울 때까지 이 휴대폰과 하루품 서버에 보관해요.',
    },
    onlyYou: {
      title: '나만',
      text: '개인 현장은 나만 봐요. 팀 현장에서도 내 좌표, 일당, 금액, 받은 돈, 경비, 메모, 작업일지 사진은 나만 봐요.',
    },
    teammates: {
      title: '팀원',
      text: '내 이름, 직종, 역할과 팀의 작업, 사진, TBM 일지를 봐요.',
    },
    leader: {
      title: '팀장',
      text: '그 현장의 내 출퇴근 시각과 공수, 현장 안에서 출근했는지, 자동으로 퇴근 처리됐는지도 봐요.',
    },
    company: {
      title: '연동된 인증 건설사',
      text: '내 이름, 직종, 역할, 일부를 가린 연락처, 제출된 TBM 일지, 건설사가 보낸 작업과 서류를 봐요. 연동한 날부터는 팀장과 같은 출퇴근 기록도 봐요.',
    },
    recruiting: {
      title: '지원하거나 모집할 때',
      text: '지원한 팀의 팀장은 내 이름, 직종, 연락처를 봐요. 내가 올린 모집 글은 모든 사용자가 볼 수 있어요.',
    },
    signOut: {
      title: '이 휴대폰에서 지우기',
      text: '설정에서 로그아웃을 누르세요. 서버의 기록은 그대로 남아요.',
    },
    deleteAccount: {
      title: '서버에서도 지우기',
      text: '설정에서 회원 탈퇴를 누르세요. 그 전에 기록을 CSV 파일로 저장할 수 있어요.',
    },
    deleted: {
      title: '탈퇴하면 지워지는 것',
      text: '내 정보, 작업일지와 그 사진, 서류, 지원 내역이 지워져요.',
    },
    kept: {
      title: '팀에 남는 것',
      text: '팀에 올린 사진과 제출된 TBM 일지는 내 이름 없이 남아요.',
    },
    teams: {
      title: '내가 팀장인 팀',
      text: '가장 오래된 팀원이 팀장이 돼요. 팀원이 없으면 삭제되고, 건설사 연동 현장은 종료돼요.',
    },
  },
};

export const privacyStrings = { en, ko };

const en = {
  verified: 'Verified',
  linkedSince: 'Linked since {{date}}',
  unverified:
    "{{name}} isn't verified at the moment. Until it is, it can't see this project, and its documents and tasks are hidden.",
  link: {
    title: 'Link a company',
    subtitle: 'Receive contracts, payslips and tasks',
    permanent: "A link can't be undone. A linked project can be archived, but not deleted.",
    create: 'Create link code',
  },
  visible: {
    title: 'The company will see',
    members: 'Names, trades, roles and partly hidden contact details',
    attendance: 'Times, work units and whether each clock-in was on site, from the day of linking',
    tbmReports: 'Submitted TBM reports',
  },
  hidden: {
    title: "The company won't see",
    journal: 'Wages, pay, expenses, notes or exact locations',
    teamContent: 'Photos or team tasks',
  },
  code: {
    title: 'Link code',
    message:
      "Give this code to the company's site office. The project is linked once they enter it.",
    validUntil: 'Works once, until {{dateTime}}',
    share: 'Share code',
    copy: 'Copy code',
    copied: 'Code copied',
    shareMessage:
      'Harupum link code for {{projectName}}: {{code}}\nWorks once, until {{dateTime}}.',
  },
};

const ko: typeof en = {
  verified: '인증됨',
  linkedSince: '{{date}} 연동',
  unverified:
    '{{name}}의 인증이 해제됐어요. 다시 인증될 때까지 건설사는 이 현장을 볼 수 없고, 서류와 건설사 작업도 보이지 않아요.',
  link: {
    title: '건설사 연동하기',
    subtitle: '계약서, 임금명세서, 작업을 받아요',
    permanent: '연동은 되돌릴 수 없어요. 연동된 현장은 종료만 할 수 있고 삭제할 수 없어요.',
    create: '연동 코드 만들기',
  },
  visible: {
    title: '건설사가 볼 수 있어요',
    members: '팀원의 이름, 직종, 역할, 일부를 가린 연락처',
    attendance: '연동한 날부터 출퇴근 시간과 공수, 현장 안에서 출근했는지',
    tbmReports: '제출한 TBM 일지',
  },
  hidden: {
    title: '건설사가 볼 수 없어요',
    journal: '일당, 받은 돈, 경비, 메모, 정확한 위치',
    teamContent: '사진, 팀 작업',
  },
  code: {
    title: '연동 코드',
    message: '이 코드를 건설사 현장 사무실에 전해 주세요. 건설사가 입력하면 바로 연동돼요.',
    validUntil: '{{dateTime}}까지 한 번 쓸 수 있어요',
    share: '코드 보내기',
    copy: '코드 복사',
    copied: '코드를 복사했어요',
    shareMessage:
      '[하루품] {{projectName}} 연동 코드: {{code}}\n{{dateTime}}까지 한 번 쓸 수 있어요.',
  },
};

export const companyStrings = { en, ko };

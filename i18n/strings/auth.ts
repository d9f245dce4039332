const en = {
  headline: 'Every workday counts',
  introduction: 'Tap to clock in. Your work units and pay add up by themselves.',
  methods: { phone: 'Phone', email: 'E-mail' },
  identifierLabels: { phone: 'Mobile number', email: 'E-mail address' },
  identifierExamples: { phone: '010-1234-5678', email: 'name@example.com' },
  requestCode: 'Get code',
  sessionExpired: {
    title: 'Please sign in again',
    message:
      "Unsent records are kept on this phone. They're sent once you sign in to the same account.",
    remove: 'Remove records from this phone',
  },
  code: {
    title: 'Enter the code',
    sentTo: 'We sent a code to {{identifier}}. It works for {{minutes}} minutes.',
    label: 'Sign-in code',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendAfter: 'Resend in {{seconds}} s',
    resent: 'We sent a new code',
    changeIdentifier: { phone: 'Change number', email: 'Change e-mail' },
  },
  profile: {
    title: 'Welcome',
    introduction: 'Your team will see this name and trade. You can change them later.',
    name: 'Name',
    trade: 'Trade',
    tradePlaceholder: 'Type, or choose below',
    suggestions: 'Suggestions',
    submit: 'Get started',
    switchAccount: 'Use another account',
  },
};

const ko: typeof en = {
  headline: '오늘 하루 품, 빠짐없이',
  introduction: '출근만 누르면 공수와 일당이 쌓여요.',
  methods: { phone: '휴대폰', email: '이메일' },
  identifierLabels: { phone: '휴대폰 번호', email: '이메일 주소' },
  identifierExamples: { phone: '010-1234-5678', email: 'name@example.com' },
  requestCode: '인증번호 받기',
  sessionExpired: {
    title: '다시 로그인해 주세요',
    message: '보내지 못한 기록은 휴대폰에 그대로 있어요. 같은 계정으로 로그인하면 이어서 보내요.',
    remove: '이 휴대폰에서 기록 지우기',
  },
  code: {
    title: '인증번호를 입력해 주세요',
    sentTo: '{{identifier}}에 보낸 6자리 숫자를 {{minutes}}분 안에 입력해 주세요.',
    label: '인증번호',
    submit: '로그인',
    resend: '인증번호 다시 받기',
    resendAfter: '{{seconds}}초 뒤에 다시 받기',
    resent: '인증번호를 다시 보냈어요',
    changeIdentifier: { phone: '번호 바꾸기', email: '이메일 바꾸기' },
  },
  profile: {
    title: '반가워요',
    introduction: '팀원에게 보일 이름과 직종을 알려 주세요. 나중에 바꿀 수 있어요.',
    name: '이름',
    trade: '직종',
    tradePlaceholder: '직접 쓰거나 아래에서 골라요',
    suggestions: '추천',
    submit: '시작하기',
    switchAccount: '다른 계정으로 로그인',
  },
};

export const authStrings = { en, ko };

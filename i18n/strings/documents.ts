const en = {
  tab: 'Documents',
  types: { contract: 'Contract', payslip: 'Payslip' },
  issuedOn: 'Issued {{date}}',
  unread: 'Unread',
  privacyNote: 'Only you and the company can see your documents.',
  empty: {
    title: 'No documents yet',
    message: 'Contracts and payslips that the company sends you appear here.',
  },
  home: { title: 'New documents', remaining: '{{remainingCount}} more after these' },
  viewer: {
    downloading: 'Downloading the document',
    zoomHint: 'Spread two fingers to zoom in',
  },
  password: {
    required: 'This document needs a password.',
    incorrect: "That password isn't right. Try again.",
    label: 'Password',
    hint: "The company set it. Ask the site office if you don't know it.",
    submit: 'Open document',
  },
  acknowledgement: {
    action: 'Acknowledge',
    needed: 'Not acknowledged',
    done: 'Acknowledged',
    doneAt: '{{date}} at {{time}}',
    title: 'Have you read this contract?',
    message: "The company will see that you received it. This isn't a signature.",
    confirm: "Yes, I've read it",
  },
  notFound: {
    screenTitle: 'Document',
    title: "This document isn't available",
    message: 'The company may have withdrawn it.',
  },
  readReceipt: 'Mark document as read',
};

const ko: typeof en = {
  tab: '서류',
  types: { contract: '근로계약서', payslip: '임금명세서' },
  issuedOn: '{{date}} 발급',
  unread: '안 읽음',
  privacyNote: '내 서류는 나와 건설사만 볼 수 있어요.',
  empty: {
    title: '아직 받은 서류가 없어요',
    message: '건설사가 보낸 근로계약서와 임금명세서가 여기에 모여요.',
  },
  home: { title: '새 서류', remaining: '이 밖에 {{remainingCount}}건이 더 있어요' },
  viewer: {
    downloading: '서류를 내려받고 있어요',
    zoomHint: '두 손가락을 벌리면 크게 보여요',
  },
  password: {
    required: '비밀번호가 필요한 서류예요.',
    incorrect: '비밀번호가 맞지 않아요. 다시 넣어 주세요.',
    label: '비밀번호',
    hint: '비밀번호를 모르면 현장 사무실에 물어보세요.',
    submit: '서류 열기',
  },
  acknowledgement: {
    action: '확인했어요',
    needed: '확인 필요',
    done: '확인 완료',
    doneAt: '{{date}} {{time}}',
    title: '근로계약서를 다 읽으셨나요?',
    message: '계약서를 받았다고 건설사에 알려요. 서명을 하는 것은 아니에요.',
    confirm: '네, 읽었어요',
  },
  notFound: {
    screenTitle: '서류',
    title: '볼 수 없는 서류예요',
    message: '건설사가 서류를 회수했을 수 있어요.',
  },
  readReceipt: '서류 읽음 표시',
};

export const documentsStrings = { en, ko };

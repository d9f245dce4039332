const en = {
  title: 'Expenses',
  hint: 'Counted separately from your pay.',
  limitHint: 'An entry holds up to {{maxCount}} expenses.',
  add: 'Add expense',
  remove: 'Remove expense {{position}}',
  category: 'Category',
  amount: 'Amount',
  memo: 'Memo',
  memoPlaceholder: 'What it was for',
  categories: {
    meals: 'Meals',
    transport: 'Transport',
    tools: 'Tools',
    materials: 'Materials',
    other: 'Other',
  },
  mutations: { save: 'Save expense', delete: 'Delete expense' },
};

const ko: typeof en = {
  title: '경비',
  hint: '일당에서 빼지 않고 따로 합산해요.',
  limitHint: '경비는 하루에 {{maxCount}}건까지 적을 수 있어요.',
  add: '경비 추가',
  remove: '{{position}}번째 경비 지우기',
  category: '항목',
  amount: '금액',
  memo: '사용 내역',
  memoPlaceholder: '어디에 썼나요?',
  categories: {
    meals: '식비',
    transport: '교통비',
    tools: '공구',
    materials: '자재',
    other: '기타',
  },
  mutations: { save: '경비 저장', delete: '경비 삭제' },
};

export const expensesStrings = { en, ko };

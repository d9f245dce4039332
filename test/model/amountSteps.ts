import { addPayment, removePayment, savePaymentEdits } from '@/store/pay/payThunks';

import {
  chooseDay,
  chooseItem,
  chooseRecord,
  editDay,
  type StepContext,
  type Steps,
} from './stepContext';

function chooseAmountChange({ choice, uniqueKrw }: StepContext) {
  return choice % 5 < 3 ? ['amountKrw', uniqueKrw] : ['memo', `Memo ${uniqueKrw}`];
}

export const amountSteps: Steps = {
  async addExpense(context) {
    const dayKey = chooseDay(context);
    const expense = {
      id: crypto.randomUUID(),
      category: 'meals',
      amountKrw: context.uniqueKrw,
      memo: '',
    };
    const addRow = ({ expenses }) => ({ expenses: [...expenses, expense] });
    await editDay(context, dayKey, addRow, () =>
      context.model.addAmount(context.phone, 'expenses', { ...expense, ...dayKey }),
    );
  },

  async editExpense(context) {
    const expense = chooseRecord(context, 'expenses');
    if (!expense) return;
    const [name, value] = chooseAmountChange(context);
    const editRow = ({ expenses }) => ({
      expenses: expenses.map((row) => (row.id === expense.id ? { ...row, [name]: value } : row)),
    });
    await editDay(context, expense, editRow, () =>
      context.model.expenses.get(expense.id)?.[name].writeValue(context.phone, value),
    );
  },

  async deleteExpense(context) {
    const expense = chooseRecord(context, 'expenses');
    if (!expense) return;
    const removeRow = ({ expenses }) => ({
      expenses: expenses.filter(({ id }) => id !== expense.id),
    });
    await editDay(context, expense, removeRow, () => {
      context.model.expenses.delete(expense.id);
      context.model.getDay(expense).wageKrw.writeValue(context.phone, null);
    });
  },

  async addPayment(context) {
    const { projectId, date } = chooseDay(context);
    const payment = {
      id: crypto.randomUUID(),
      projectId,
      period: chooseItem(['2026-01', '2026-03'], context.choice),
      paidDate: date,
      amountKrw: context.uniqueKrw,
      memo: '',
    };
    await context.phone.runAction(addPayment(payment), () =>
      context.model.addAmount(context.phone, 'payments', payment),
    );
  },

  async editPayment(context) {
    const payment = chooseRecord(context, 'payments');
    if (!payment) return;
    const [name, value] = chooseAmountChange(context);
    await context.phone.runAction(savePaymentEdits(payment, { ...payment, [name]: value }), () =>
      context.model.payments.get(payment.id)?.[name].writeValue(context.phone, value),
    );
  },

  async deletePayment(context) {
    const payment = chooseRecord(context, 'payments');
    if (!payment) return;
    await context.phone.runAction(removePayment(payment), () =>
      context.model.payments.delete(payment.id),
    );
  },
};

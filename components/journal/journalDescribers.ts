import {
  describeDay,
  describeWage,
  type MutationDescribers,
} from '@/components/sync/mutationDescribers';
import type { ExpensePayloads } from '@/store/journal/expenseMutations';
import type { JournalPayloads } from '@/store/journal/journalMutations';

export const journalDescribers: MutationDescribers<JournalPayloads & ExpensePayloads> = {
  saveEntry: ({ input }, context) => ({
    icon: 'document-text-outline',
    title: context.t('sync:mutations.saveEntry'),
    details: [
      ...describeDay(input, context),
      input.workUnits !== undefined &&
        context.t('sync:details.units', { units: context.format.formatUnits(input.workUnits) }),
      describeWage(input.wageKrw, context),
      input.notes,
    ],
  }),
  deleteEntry: ({ dayKey }, context) => ({
    icon: 'trash-outline',
    title: context.t('sync:mutations.deleteEntry'),
    details: describeDay(dayKey, context),
  }),
  saveExpense: ({ dayKey, input }, context) => ({
    icon: 'receipt-outline',
    title: context.t('expenses:mutations.save'),
    details: [
      ...describeDay(dayKey, context),
      input.category && context.t(`expenses:categories.${input.category}`),
      input.amountKrw !== undefined && context.format.formatMoney(input.amountKrw),
      input.memo,
    ],
  }),
  deleteExpense: ({ dayKey }, context) => ({
    icon: 'trash-outline',
    title: context.t('expenses:mutations.delete'),
    details: describeDay(dayKey, context),
  }),
};

import { describeDay, type MutationDescribers } from '@/components/sync/mutationDescribers';
import type { TbmPayloads } from '@/store/tbm/tbmMutations';

export const tbmDescribers: MutationDescribers<TbmPayloads> = {
  saveTbmReport: ({ input }, { t, format, getProjectName }) => ({
    icon: 'shield-checkmark-outline',
    title: t(`tbm:mutations.${input.status ?? 'draft'}`),
    details: [
      input.projectId && getProjectName(input.projectId),
      input.date && format.formatFullDate(input.date),
      input.summary,
      input.hazards?.join('\n'),
      input.measures,
      input.attendeeIds && t('tbm:attendeeCount', { count: input.attendeeIds.length }),
    ],
  }),
  confirmTbmReport: (report, context) => ({
    icon: 'shield-checkmark-outline',
    title: context.t('tbm:mutations.confirm'),
    details: describeDay(report, context),
  }),
};

import { describeDay, type MutationDescribers } from '@/components/sync/mutationDescribers';
import type { PhotoPayloads } from '@/store/photos/photoMutations';

export const photoDescribers: MutationDescribers<PhotoPayloads> = {
  deletePhoto: ({ dayKey }, context) => ({
    icon: 'trash-outline',
    title: context.t('photos:delete.action'),
    details: dayKey ? describeDay(dayKey, context) : [],
  }),
};

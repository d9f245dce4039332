import type { MutationDescribers } from '@/components/sync/mutationDescribers';
import type { AccountPayloads } from '@/store/account/accountMutations';

export const accountDescribers: MutationDescribers<AccountPayloads> = {
  saveAccount: ({ input }, { t }) => ({
    icon: 'person-outline',
    title: t('sync:mutations.saveAccount'),
    details: [input.name, input.trade],
  }),
};

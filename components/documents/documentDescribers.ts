import { DOCUMENT_ICONS } from '@/components/documents/documentIcons';
import type { MutationDescribers } from '@/components/sync/mutationDescribers';
import type { DocumentPayloads } from '@/store/documents/documentMutations';

export const documentDescribers: MutationDescribers<DocumentPayloads> = {
  markDocumentRead: ({ projectId, type, period }, { t, format, getProjectName }) => ({
    icon: DOCUMENT_ICONS[type],
    title: t('documents:readReceipt'),
    details: [getProjectName(projectId), t(`documents:types.${type}`), format.formatPeriod(period)],
  }),
};

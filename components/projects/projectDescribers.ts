import { describeWage, type MutationDescribers } from '@/components/sync/mutationDescribers';
import type { ProjectPayloads } from '@/store/projects/projectMutations';

export const projectDescribers: MutationDescribers<ProjectPayloads> = {
  saveProject: ({ id, input }, context) => {
    const { t, format, getProjectName } = context;
    return {
      icon: 'business-outline',
      title: t('sync:mutations.saveProject'),
      details: [
        input.name ?? getProjectName(id),
        input.siteAddress,
        describeWage(input.defaultWageKrw, context),
        input.startDate &&
          t('sync:details.startDate', { date: format.formatFullDate(input.startDate) }),
        input.endDate && t('sync:details.endDate', { date: format.formatFullDate(input.endDate) }),
        typeof input.siteLat === 'number' &&
          t('sync:details.sitePoint', { latitude: input.siteLat, longitude: input.siteLng }),
        input.geofenceM !== undefined && t('sync:details.radius', { radius: input.geofenceM }),
        input.status === 'archived' && t('sync:details.archived'),
      ],
    };
  },
};

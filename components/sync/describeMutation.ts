import { getWorkDate } from '@harupum/domain/time';
import type { TFunction } from 'i18next';

import type { IconName } from '@/components/common/Icon';
import type { Formatters } from '@/hooks/useFormat';
import type { DayKey } from '@/store/journal/dayRecords';
import type { Mutation, MutationType } from '@/store/sync/mutations';

/** One line of content. It is falsy when the mutation does not set that field. */
type Detail = string | false | null | undefined;

interface MutationDescription {
  icon: IconName;
  title: string;
  details: Detail[];
}

export interface DescriptionContext {
  t: TFunction<'sync'>;
  format: Formatters;
  getProjectName: (projectId: string) => string | undefined;
}

type Describers = {
  [Type in MutationType]: (
    mutation: Mutation<Type>,
    context: DescriptionContext,
  ) => MutationDescription;
};

function describeDay({ projectId, date }: DayKey, context: DescriptionContext): Detail[] {
  return [context.getProjectName(projectId), context.format.formatFullDate(date)];
}

function describeWage(wageKrw: number | undefined, { t, format }: DescriptionContext): Detail {
  return wageKrw !== undefined && t('details.wage', { wage: format.formatMoney(wageKrw) });
}

// A new mutation type fails the type check until it has an entry here.
const DESCRIBERS: Describers = {
  saveAccount: ({ payload: { input } }, { t }) => ({
    icon: 'person-outline',
    title: t('mutations.saveAccount'),
    details: [input.name, input.trade],
  }),
  saveProject: ({ payload: { id, input } }, context) => {
    const { t, format, getProjectName } = context;
    return {
      icon: 'business-outline',
      title: t('mutations.saveProject'),
      details: [
        input.name ?? getProjectName(id),
        input.siteAddress,
        describeWage(input.defaultWageKrw, context),
        input.startDate && t('details.startDate', { date: format.formatFullDate(input.startDate) }),
        input.endDate && t('details.endDate', { date: format.formatFullDate(input.endDate) }),
        typeof input.siteLat === 'number' &&
          t('details.sitePoint', { latitude: input.siteLat, longitude: input.siteLng }),
        input.geofenceM !== undefined && t('details.radius', { radius: input.geofenceM }),
        input.status === 'archived' && t('details.archived'),
      ],
    };
  },
  saveAttendance: ({ payload: { input } }, context) => {
    const { projectId, clockInAt, clockOutAt } = input;
    const timestamps = clockOutAt ? [clockInAt, clockOutAt] : [clockInAt];
    return {
      icon: 'time-outline',
      title: context.t(clockOutAt ? 'mutations.saveAttendance' : 'mutations.clockIn'),
      details: [
        ...describeDay({ projectId, date: getWorkDate(clockInAt) }, context),
        timestamps.map(context.format.formatTime).join(' – '),
      ],
    };
  },
  deleteAttendance: ({ payload: { dayKey } }, context) => ({
    icon: 'trash-outline',
    title: context.t('mutations.deleteAttendance'),
    details: describeDay(dayKey, context),
  }),
  saveEntry: ({ payload: { input } }, context) => ({
    icon: 'document-text-outline',
    title: context.t('mutations.saveEntry'),
    details: [
      ...describeDay(input, context),
      input.workUnits !== undefined &&
        context.t('details.units', { units: context.format.formatUnits(input.workUnits) }),
      describeWage(input.wageKrw, context),
      input.notes,
    ],
  }),
  deleteEntry: ({ payload: { dayKey } }, context) => ({
    icon: 'trash-outline',
    title: context.t('mutations.deleteEntry'),
    details: describeDay(dayKey, context),
  }),
};

export function describeMutation<Type extends MutationType>(
  mutation: Mutation<Type>,
  context: DescriptionContext,
): MutationDescription {
  return DESCRIBERS[mutation.type](mutation, context);
}

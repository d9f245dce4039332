import type { TFunction } from 'i18next';

import type { IconName } from '@/components/common/Icon';
import type { Formatters } from '@/hooks/useFormat';
import type { AllNamespaces } from '@/i18n/resources';
import type { DayKey } from '@/store/journal/dayRecords';

/** One line of content. It is falsy when the mutation does not set that field. */
type Detail = string | false | null | undefined;

export interface MutationDescription {
  icon: IconName;
  title: string;
  details: Detail[];
}

export interface DescriptionContext {
  /** Takes `namespace:key`. */
  t: TFunction<AllNamespaces>;
  format: Formatters;
  getProjectName: (projectId: string) => string | undefined;
}

/** How the failed-items list displays each mutation of one feature. */
export type MutationDescribers<Payloads> = {
  [Type in keyof Payloads]: (
    payload: Payloads[Type],
    context: DescriptionContext,
  ) => MutationDescription;
};

export function describeDay({ projectId, date }: DayKey, context: DescriptionContext): Detail[] {
  return [context.getProjectName(projectId), context.format.formatFullDate(date)];
}

export function describeWage(
  wageKrw: number | undefined,
  { t, format }: DescriptionContext,
): Detail {
  return wageKrw !== undefined && t('sync:details.wage', { wage: format.formatMoney(wageKrw) });
}

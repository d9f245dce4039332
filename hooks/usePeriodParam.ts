import { periodSchema } from '@harupum/domain/fields';
import { router, useLocalSearchParams } from 'expo-router';

/** Returns the month in the route's `period` parameter, and the function that changes it. */
export function usePeriodParam(
  defaultPeriod: string,
): [period: string, setPeriod: (period: string) => void] {
  const params = useLocalSearchParams<{ period?: string }>();

  return [
    periodSchema.safeParse(params.period).data ?? defaultPeriod,
    (period) => router.setParams({ period }),
  ];
}

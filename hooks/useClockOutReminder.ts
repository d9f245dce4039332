import { addMilliseconds, MS_PER_HOUR } from '@harupum/domain/time';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { selectAccount } from '@/store/account/accountSelectors';
import { selectOpenAttendance } from '@/store/attendance/attendanceSelectors';
import { selectPreferences } from '@/store/preferences/preferencesSelectors';
import { needsLocationExplanation } from '@/store/preferences/preferencesThunks';
import type { RootState } from '@/store/types';

export const REMINDER_DELAY_HOURS = 11;
const REMINDER_ID = 'clock-out';

/** Returns null without an open attendance, or when the reminder is switched off. */
function selectReminderTimestamp(state: RootState): string | null {
  const attendance = selectOpenAttendance(state);
  if (!attendance || !selectAccount(state)?.notificationSettings.clockOutReminder) return null;
  return addMilliseconds(attendance.clockInAt, REMINDER_DELAY_HOURS * MS_PER_HOUR);
}

/**
 * Keeps one local notification scheduled for the open attendance. It follows the store rather
 * than the clock button, so it also reacts to a cancel, an auto-close and another phone's writes.
 */
export function useClockOutReminder(): void {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const { notifications } = useDeviceServices();
  const { permission, requestPermissionOnce } = useNotificationPermission();
  const triggerAt = useAppSelector(selectReminderTimestamp);
  const { isLocationExplained } = useAppSelector(selectPreferences);
  const title = t('reminder.title');
  const body = t('reminder.body', { hours: REMINDER_DELAY_HOURS });

  // At the first clock-in, this prompt must not cover the explanation of the location prompt.
  const handleReminderNeeded = useEffectEvent(async () => {
    if (!(await dispatch(needsLocationExplanation()))) requestPermissionOnce();
  });
  useEffect(() => {
    if (triggerAt !== null) handleReminderNeeded().catch(noop);
  }, [triggerAt, isLocationExplained]);

  // `permission` is a dependency because iOS can refuse a reminder until it is granted.
  useEffect(() => {
    const update =
      triggerAt === null
        ? notifications.cancelReminder(REMINDER_ID)
        : notifications.scheduleReminder({ id: REMINDER_ID, title, body, url: '/', triggerAt });
    update.catch((error: unknown) => console.warn('Updating the clock-out reminder failed', error));
  }, [notifications, permission, triggerAt, title, body]);
}

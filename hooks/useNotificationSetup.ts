import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useOnForeground } from '@/hooks/useOnForeground';
import {
  sendPushToken,
  requestNotificationPermissionOnce,
} from '@/store/notifications/notificationThunks';
import { selectActiveProjects } from '@/store/projects/projectSelectors';

/** Sends the push token once per start and sign-in, and returns whether the server has it. */
function usePushTokenRegistration(): boolean {
  const dispatch = useAppDispatch();
  const { networkStatus } = useDeviceServices();
  const signInToken = useAppSelector((state) => state.session.token);
  const [registeredSignInToken, setRegisteredSignInToken] = useState<string>();
  const isRegistered = signInToken === registeredSignInToken;

  async function registerIfNeeded(): Promise<void> {
    if (signInToken === null || isRegistered) return;
    // A failed request is repeated at the next reconnect or foreground.
    const isAccepted = await dispatch(sendPushToken()).catch(() => false);
    if (isAccepted) setRegisteredSignInToken(signInToken);
  }
  const handleNetworkChange = useEffectEvent((isOnline: boolean) => {
    if (isOnline) void registerIfNeeded();
  });

  useEffect(() => {
    if (signInToken !== null)
      return networkStatus.subscribe((isOnline) => handleNetworkChange(isOnline));
  }, [networkStatus, signInToken]);
  useOnForeground(() => void registerIfNeeded());

  return isRegistered;
}

/** Sets up notifications. A failure is not shown: every pushed event also appears in the app. */
export function useNotificationSetup(): void {
  const dispatch = useAppDispatch();
  const { t } = useTranslation('common');
  const { notifications } = useDeviceServices();
  const channelName = t('notificationChannel');
  const hasTeam = useAppSelector((state) =>
    selectActiveProjects(state).some(({ type }) => type === 'team'),
  );

  useEffect(() => {
    notifications.configurePresentation(channelName).catch(noop);
  }, [notifications, channelName]);

  const isRegistered = usePushTokenRegistration();

  // A user without a team would be prompted for messages that nobody sends.
  useEffect(() => {
    if (hasTeam && isRegistered) dispatch(requestNotificationPermissionOnce()).catch(noop);
  }, [dispatch, hasTeam, isRegistered]);
}

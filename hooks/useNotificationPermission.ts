import { useEffect, useEffectEvent, useState } from 'react';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useOnForeground } from '@/hooks/useOnForeground';
import type { PermissionStatus } from '@/services/device/permission';
import { requestNotificationPermissionOnce } from '@/store/notifications/notificationThunks';

interface NotificationPermission {
  /** Null until it has been read. */
  permission: PermissionStatus | null;
  /** For a tap that asks for notifications. Opens the system settings when no prompt is left. */
  requestPermission: () => void;
  /** For the moment when notifications become useful. A user is prompted this way only once. */
  requestPermissionOnce: () => void;
}

export function useNotificationPermission(): NotificationPermission {
  const dispatch = useAppDispatch();
  const { notifications, openSystemSettings } = useDeviceServices();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const [readPermission] = useAction(async () =>
    setPermission(await notifications.getPermission()),
  );
  const handleMount = useEffectEvent(readPermission);

  useEffect(() => handleMount(), []);
  useOnForeground(readPermission);

  const [requestPermission] = useAction(async () => {
    if ((await notifications.getPermission()) === 'denied') await openSystemSettings();
    else setPermission(await notifications.requestPermission());
  });

  const [requestPermissionOnce] = useAction(async () => {
    await dispatch(requestNotificationPermissionOnce());
    setPermission(await notifications.getPermission());
  });

  return { permission, requestPermission, requestPermissionOnce };
}

import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAction } from '@/hooks/useAction';
import { useOnForeground } from '@/hooks/useOnForeground';
import type { PermissionStatus } from '@/services/device/permission';

/** For a declined permission, or a one-time grant that has expired. Hidden while it is granted. */
export function AllowLocationButton({ onGranted }: { onGranted: () => void }) {
  const { t } = useTranslation('home');
  const { location, openSystemSettings } = useDeviceServices();
  const [permission, setPermission] = useState<PermissionStatus | null>(null);
  const [isRequested, setIsRequested] = useState(false);
  const [readPermission] = useAction(async () => setPermission(await location.getPermission()));
  const handleMount = useEffectEvent(readPermission);
  const handleGranted = useEffectEvent(onGranted);

  useEffect(() => handleMount(), []);
  useOnForeground(readPermission);
  useEffect(() => {
    if (isRequested && permission === 'granted') handleGranted();
  }, [isRequested, permission]);

  const [requestPermission] = useAction(async () => {
    setIsRequested(true);
    const nextPermission = await location.requestPermission();
    setPermission(nextPermission);
    // After a refusal the system may no longer prompt, so only its settings can grant it.
    if (permission === 'denied' && nextPermission === 'denied') await openSystemSettings();
  });

  if (permission === null || permission === 'granted') return null;
  return (
    <Button
      label={t('location.allow')}
      icon="location-outline"
      variant="tinted"
      compact
      onPress={requestPermission}
    />
  );
}

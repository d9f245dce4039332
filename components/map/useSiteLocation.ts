import { isPositionUsable, type Coordinates } from '@harupum/domain/geofence';
import { useState } from 'react';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAction } from '@/hooks/useAction';

export type LocationFailure = 'denied' | 'unavailable' | 'inaccurate';

interface SiteLocation {
  requestLocation: () => void;
  isLocating: boolean;
  failure: LocationFailure | null;
}

/** Calls `onLocated` with the device's position when it is accurate to within `geofenceM`. */
export function useSiteLocation(
  geofenceM: number,
  onLocated: (coordinates: Coordinates) => void,
): SiteLocation {
  const { location } = useDeviceServices();
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  const [requestLocation, isLocating] = useAction(async () => {
    setFailure(null);
    if ((await location.requestPermission()) !== 'granted') {
      setFailure('denied');
      return;
    }
    const position = await location.getPosition();
    if (position && isPositionUsable(position, geofenceM)) onLocated(position);
    else setFailure(position ? 'inaccurate' : 'unavailable');
  });

  return { requestLocation, isLocating, failure };
}

import type { Coordinates } from '@harupum/domain/geofence';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppModal } from '@/components/common/AppModal';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { LocationFailureBanner } from '@/components/map/LocationFailureBanner';
import { createCamera, isOnMap, type Viewport } from '@/components/map/mapCamera';
import { SiteMap } from '@/components/map/SiteMap';
import { useSiteLocation } from '@/components/map/useSiteLocation';
import { COMPACT_MAX_FONT_SCALE, fontFamilies, spacing } from '@/constants/theme';

interface SitePointPickerProps {
  initialPoint: Coordinates | null;
  geofenceM: number;
  onConfirm: (sitePoint: Coordinates) => void;
  /** Called on cancel, and after `onConfirm`. */
  onClose: () => void;
}

/** A full-screen map. Mount it only while it is open: its first render loads the tiles. */
export function SitePointPicker({
  initialPoint,
  geofenceM,
  onConfirm,
  onClose,
}: SitePointPickerProps) {
  const { t } = useTranslation(['map', 'projects', 'common']);
  const [viewport, setViewport] = useState<Viewport>({
    ...createCamera(initialPoint),
    width: 0,
    height: 0,
  });
  // Kept apart from the form until confirmed, so that a stray tap cannot replace a measured point.
  const [selectedPoint, setSelectedPoint] = useState<Coordinates | null>(null);
  const sitePoint = selectedPoint ?? initialPoint;
  const { requestLocation, isLocating, failure } = useSiteLocation(geofenceM, (position) => {
    setSelectedPoint(position);
    setViewport((current) => ({ ...current, ...createCamera(position) }));
  });

  function confirmPoint(): void {
    if (selectedPoint) onConfirm(selectedPoint);
    onClose();
  }

  const footer = (
    <>
      {failure && <LocationFailureBanner failure={failure} />}
      {sitePoint && !isOnMap(sitePoint) && <Banner message={t('outsideMap')} />}
      <Button
        variant={selectedPoint ? 'tinted' : 'filled'}
        icon="locate"
        label={t('projects:site.useMyLocation')}
        loading={isLocating}
        onPress={requestLocation}
      />
      <Button
        variant={selectedPoint ? 'filled' : 'tinted'}
        label={t('confirm')}
        disabled={sitePoint === null}
        onPress={confirmPoint}
      />
    </>
  );

  return (
    <AppModal animationType="slide" label={t('title')} onClose={onClose}>
      <Screen
        title={t('title')}
        showBackButton={false}
        headerAction={<IconButton icon="close" label={t('common:close')} onPress={onClose} />}
        subheader={
          <AppText
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {t('hint')}
          </AppText>
        }
        scrollable={false}
        footer={footer}
      >
        <SiteMap
          viewport={viewport}
          sitePoint={sitePoint}
          geofenceM={geofenceM}
          onViewportChange={setViewport}
          onTap={setSelectedPoint}
        />
        <AppText
          variant="small"
          tone="secondary"
          align="right"
          allowFontScaling={false}
          style={styles.credit}
        >
          {t('credit')}
        </AppText>
      </Screen>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  credit: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    fontFamily: fontFamilies.regular,
  },
});

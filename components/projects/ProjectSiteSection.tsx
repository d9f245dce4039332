import type { Coordinates } from '@harupum/domain/geofence';
import { coordinatesTextSchema } from '@harupum/domain/input';
import { MAX_GEOFENCE_M, MIN_GEOFENCE_M } from '@harupum/domain/project';
import { union } from 'es-toolkit';
import { useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toast } from 'sonner-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { ChipsField } from '@/components/common/form/ChipsField';
import { FieldPair } from '@/components/common/form/FieldPair';
import { TextField } from '@/components/common/form/TextField';
import { Section } from '@/components/common/Section';
import { LocationFailureBanner } from '@/components/map/LocationFailureBanner';
import { SitePointPicker } from '@/components/map/SitePointPicker';
import { useSiteLocation } from '@/components/map/useSiteLocation';
import { formatSitePoint, type ProjectFormValues } from '@/components/projects/projectFormSchema';
import { formatNumber } from '@/utils/format';

const RADIUS_PRESETS_M = [MIN_GEOFENCE_M, 200, 300, 500, 700, MAX_GEOFENCE_M];

export function ProjectSiteSection() {
  const { t } = useTranslation(['projects', 'map']);
  const { values, initialValues, setFieldValue } = useFormikContext<ProjectFormValues>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function setSitePoint(point: Coordinates): void {
    void setFieldValue('sitePoint', formatSitePoint(point));
  }

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  const { requestLocation, isLocating, failure } = useSiteLocation(values.geofenceM, (point) => {
    setSitePoint(point);
    toast.success(t('site.located'));
  });
  const radiusOptions = union(RADIUS_PRESETS_M, [initialValues.geofenceM]).map((radiusM) => ({
    value: radiusM,
    label: t('site.distance', { distance: formatNumber(radiusM) }),
  }));

  return (
    <Section title={t('site.title')}>
      <Card gap="lg">
        <TextField name="siteAddress" label={t('form.address')} optional />
        <Column gap="sm">
          <Button
            variant="tinted"
            icon="locate"
            label={t('site.useMyLocation')}
            loading={isLocating}
            onPress={requestLocation}
          />
          <Button variant="plain" icon="map-outline" label={t('map:open')} onPress={openPicker} />
          <AppText variant="caption" tone="secondary">
            {t('site.explanation')}
          </AppText>
          {failure && <LocationFailureBanner failure={failure} />}
        </Column>
        <Column gap="sm">
          <FieldPair>
            <TextField
              name="sitePoint.latitude"
              label={t('site.latitude')}
              keyboardType="numeric"
            />
            <TextField
              name="sitePoint.longitude"
              label={t('site.longitude')}
              keyboardType="numeric"
            />
          </FieldPair>
          <AppText variant="caption" tone="secondary">
            {t('site.pasteHint')}
          </AppText>
        </Column>
        <ChipsField
          name="geofenceM"
          label={t('site.radius')}
          hint={t('site.radiusHint')}
          options={radiusOptions}
        />
      </Card>
      {isPickerOpen && (
        <SitePointPicker
          initialPoint={coordinatesTextSchema.safeParse(values.sitePoint).data ?? null}
          geofenceM={values.geofenceM}
          onConfirm={setSitePoint}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}

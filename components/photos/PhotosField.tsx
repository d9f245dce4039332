import { MAX_PHOTOS_PER_ENTRY } from '@harupum/domain/limits';
import { noop, without } from 'es-toolkit';
import { usePreventRemove } from 'expo-router';
import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldFrame } from '@/components/common/form/FieldFrame';
import { AddPhotoButtons } from '@/components/photos/AddPhotoButtons';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { useImportPhotos } from '@/components/photos/useImportPhotos';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useFormField } from '@/hooks/useFormField';
import { discardPickedPhotos } from '@/store/photos/photoFiles';

interface PhotosFieldProps {
  /** The path of a `string[]` of photo ids. */
  name: string;
  /** Awaited before the camera or the gallery opens, so that the form can store its draft. */
  onBeforePick: () => Promise<void>;
  /** Adds the selection of a gallery during which Android ended the app. */
  isDraftRestored: boolean;
}

export function PhotosField({ name, onBeforePick, isDraftRestored }: PhotosFieldProps) {
  const { t } = useTranslation('photos');
  const dispatch = useAppDispatch();
  const { photos } = useDeviceServices();
  const { setSubmitting } = useFormikContext();
  const { value: photoIds, setValue, error } = useFormField<string[]>(name);
  const remainingCount = MAX_PHOTOS_PER_ENTRY - photoIds.length;
  const counts = { photoCount: photoIds.length, maxCount: MAX_PHOTOS_PER_ENTRY };

  // An import outlasts the render that started it, so it appends to the latest value.
  const latestIdsRef = useRef(photoIds);
  useEffect(() => {
    latestIdsRef.current = photoIds;
  }, [photoIds]);
  const { importPhotos, isImporting } = useImportPhotos((photoId) => {
    latestIdsRef.current = [...latestIdsRef.current, photoId];
    setValue(latestIdsRef.current);
  });

  // DiscardChangesGuard does not ask while the form is busy, so Back waits for the import.
  usePreventRemove(isImporting, noop);

  /** The form is busy meanwhile: saving it would omit the photos that are not imported yet. */
  async function addPhotos(uris: string[]): Promise<void> {
    if (uris.length === 0) return;
    setSubmitting(true);
    await importPhotos(uris.slice(0, remainingCount));
    setSubmitting(false);
  }

  const [removePhoto] = useAction((photoId: string) => {
    setValue(without(photoIds, photoId));
    return dispatch(discardPickedPhotos([photoId]));
  });

  const addPendingSelection = useEffectEvent(() =>
    photos.getPendingSelection().then(addPhotos, noop),
  );
  useEffect(() => {
    if (isDraftRestored) void addPendingSelection();
  }, [isDraftRestored]);

  return (
    <FieldFrame
      label={t('field.label', counts)}
      hint={remainingCount > 0 ? t('field.hint') : t('field.fullHint', counts)}
      error={error}
    >
      {photoIds.length > 0 && <PhotoGrid photoIds={photoIds} onRemove={removePhoto} />}
      {remainingCount > 0 && (
        <AddPhotoButtons
          maxCount={remainingCount}
          onBeforePick={onBeforePick}
          importPhotos={addPhotos}
          isImporting={isImporting}
        />
      )}
    </FieldFrame>
  );
}

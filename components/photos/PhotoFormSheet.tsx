import { photoDetailsSchema, type PhotoDetails } from '@harupum/domain/photo';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormSheet } from '@/components/common/form/FormSheet';
import { SwitchField } from '@/components/common/form/SwitchField';
import { TextField } from '@/components/common/form/TextField';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { useSchemaForm } from '@/hooks/useSchemaForm';

interface PhotoFormSheetProps {
  title: string;
  submitLabel: string;
  photo: PhotoDetails & { id: string };
  onSubmit: (details: PhotoDetails) => Promise<void>;
  onCancel: () => void;
}

/** Edits the caption and the Issue flag of a feed photo. */
export function PhotoFormSheet({
  title,
  submitLabel,
  photo: { id, caption, isIssue },
  onSubmit,
  onCancel,
}: PhotoFormSheetProps) {
  const { t } = useTranslation('photos');
  const form = useSchemaForm({
    schema: photoDetailsSchema,
    initialValues: { caption, isIssue },
    onSubmit,
  });

  // The photo comes last, so that the keyboard covers it and not the fields.
  return (
    <FormSheet form={form} title={title} submitLabel={submitLabel} onClose={onCancel}>
      <TextField
        name="caption"
        label={t('form.caption')}
        placeholder={t('form.captionPlaceholder')}
        optional
      />
      <SwitchField name="isIssue" label={t('feed.issue')} hint={t('form.issueHint')} />
      <PhotoImage photoId={id} style={styles.preview} />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: 16 / 10 },
});

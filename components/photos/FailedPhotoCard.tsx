import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { UploadFailureBanner } from '@/components/photos/UploadFailureBanner';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import type { PhotoUpload } from '@/store/photos/uploadsSlice';
import { selectProject } from '@/store/projects/projectSelectors';

interface FailedPhotoCardProps {
  upload: PhotoUpload;
  onOpen: () => void;
  onDelete: () => void;
}

export function FailedPhotoCard({ upload, onOpen, onDelete }: FailedPhotoCardProps) {
  const { t } = useTranslation('photos');
  const { formatDate } = useFormat();
  const project = useAppSelector((state) => selectProject(state, upload.projectId));

  return (
    <Card>
      <Row gap="md">
        <Touchable aria-label={t('viewer.open')} onPress={onOpen}>
          <PhotoImage photoId={upload.id} style={styles.image} />
        </Touchable>
        <Column gap="xxs" fill accessible>
          <AppText variant="bodyBold">{project?.name}</AppText>
          <AppText variant="caption" tone="secondary">
            {upload.date === null
              ? t('failed.feedPhoto')
              : t('failed.journalPhoto', { date: formatDate(upload.date) })}
          </AppText>
        </Column>
        <IconButton
          icon="trash-outline"
          label={t('delete.action')}
          tone="danger"
          onPress={onDelete}
        />
      </Row>
      {upload.caption ? <AppText>{upload.caption}</AppText> : null}
      <UploadFailureBanner photoId={upload.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  image: { width: 72, height: 72 },
});

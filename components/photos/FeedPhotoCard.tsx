import { canDeleteFeedPhoto } from '@harupum/domain/photo';
import { isActiveProject, type Project } from '@harupum/domain/project';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { StatusChip } from '@/components/common/StatusChip';
import { Touchable } from '@/components/common/Touchable';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { UploadFailureBanner } from '@/components/photos/UploadFailureBanner';
import type { FeedPhoto } from '@/components/photos/useFeedPhotos';
import { useUploadStatus } from '@/components/photos/useUploadStatus';
import { spacing } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { selectUserId } from '@/store/session/sessionSelectors';

interface FeedPhotoCardProps {
  photo: FeedPhoto;
  project: Project;
  onOpen: () => void;
  onEdit: () => void;
  onDelete: () => void;
}

export function FeedPhotoCard({ photo, project, onOpen, onEdit, onDelete }: FeedPhotoCardProps) {
  const { t } = useTranslation('photos');
  const { formatDateTime } = useFormat();
  const userId = useAppSelector(selectUserId);
  const uploadStatus = useUploadStatus(photo.id);
  const isQueued = uploadStatus !== null;
  const canWrite = userId !== null && isActiveProject(project);
  const canEdit = canWrite && !isQueued && photo.uploaderId === userId;
  const canDelete = isQueued || (canWrite && canDeleteFeedPhoto(photo, project, userId));

  return (
    <Card>
      <Row gap="md">
        <Avatar name={photo.uploaderName ?? ''} />
        <Column gap="none" fill accessible>
          <AppText variant="bodyBold" numberOfLines={2}>
            {photo.uploaderName ?? t('feed.deletedUploader')}
          </AppText>
          <AppText variant="caption" tone="secondary" tabular>
            {formatDateTime(photo.takenAt)}
          </AppText>
        </Column>
        <Row gap="none" style={styles.actions}>
          {canEdit && <IconButton icon="create-outline" label={t('feed.edit')} onPress={onEdit} />}
          {canDelete && (
            <IconButton icon="trash-outline" label={t('delete.action')} onPress={onDelete} />
          )}
        </Row>
      </Row>
      <Touchable aria-label={t('viewer.open')} onPress={onOpen}>
        <PhotoImage photoId={photo.id} style={styles.image} />
      </Touchable>
      {(photo.isIssue || isQueued) && (
        <Row wrap>
          {photo.isIssue && <StatusChip icon="warning" tone="warning" label={t('feed.issue')} />}
          {uploadStatus && <StatusChip {...uploadStatus} />}
        </Row>
      )}
      {photo.caption ? <AppText>{photo.caption}</AppText> : null}
      <UploadFailureBanner photoId={photo.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginHorizontal: -spacing.md },
  image: { aspectRatio: 4 / 3 },
});

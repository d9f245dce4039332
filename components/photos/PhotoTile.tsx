import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { StatusChip } from '@/components/common/StatusChip';
import { Touchable } from '@/components/common/Touchable';
import { PhotoImage } from '@/components/photos/PhotoImage';
import { useUploadStatus } from '@/components/photos/useUploadStatus';
import { colors, radii, sizes, spacing } from '@/constants/theme';

interface PhotoTileProps {
  photoId: string;
  /** Starts at 1. */
  position: number;
  onOpen: (photoId: string) => void;
  onRemove?: (photoId: string) => void;
}

export function PhotoTile({ photoId, position, onOpen, onRemove }: PhotoTileProps) {
  const { t } = useTranslation('photos');
  const status = useUploadStatus(photoId);

  return (
    <View>
      <Touchable
        aria-label={compact([t('photoLabel', { position }), status?.label]).join(', ')}
        onPress={() => onOpen(photoId)}
      >
        <PhotoImage photoId={photoId} style={styles.image} />
        {status && (
          <View style={styles.status}>
            <StatusChip {...status} />
          </View>
        )}
      </Touchable>
      {onRemove && (
        <Touchable
          aria-label={t('field.remove', { position })}
          onPress={() => onRemove(photoId)}
          style={styles.removeButton}
        >
          <View style={styles.removeIcon}>
            <Icon name="close" color={colors.textInverse} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 1 },
  status: { position: 'absolute', left: spacing.xs, right: spacing.xxs, bottom: spacing.xs },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: { padding: spacing.xxs, borderRadius: radii.pill, backgroundColor: colors.scrim },
});

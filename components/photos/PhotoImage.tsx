import type { PhotoSize } from '@harupum/domain/photo';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { usePhotoSource } from '@/components/photos/usePhotoSource';
import { colors, radii, spacing } from '@/constants/theme';

const RELOAD_DELAY_MS = 10_000;

interface PhotoImageProps extends Pick<ViewProps, 'style'> {
  photoId: string;
  /** A thumbnail fills its box; a full photo fits inside it, on a dark background. */
  size?: PhotoSize;
}

export function PhotoImage({ photoId, size = 'thumbnail', style }: PhotoImageProps) {
  const { t } = useTranslation('photos');
  const source = usePhotoSource(photoId, size);
  // A source, not a flag, because a list recycles this component for another photo.
  const [failedSource, setFailedSource] = useState<typeof source>();
  const hasFailed = failedSource === source;
  const isThumbnail = size === 'thumbnail';

  useEffect(() => {
    if (!hasFailed) return;
    const timeoutId = setTimeout(() => setFailedSource(undefined), RELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [hasFailed]);

  return (
    <View style={[styles.frame, isThumbnail && styles.thumbnail, style]}>
      <Icon
        name={hasFailed ? 'cloud-offline-outline' : 'image-outline'}
        size="xl"
        color={colors.controlBorder}
      />
      {hasFailed && !isThumbnail && (
        <AppText tone="inverse" align="center">
          {t('viewer.unavailable')}
        </AppText>
      )}
      {!hasFailed && (
        <Image
          source={source}
          recyclingKey={photoId}
          contentFit={isThumbnail ? 'cover' : 'contain'}
          accessibilityLabel=""
          onError={() => setFailedSource(source)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, overflow: 'hidden' },
  thumbnail: { borderRadius: radii.md, backgroundColor: colors.neutral.tint },
});

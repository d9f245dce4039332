import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoTile } from '@/components/photos/PhotoTile';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { spacing } from '@/constants/theme';

interface PhotoGridProps {
  photoIds: string[];
  onRemove?: (photoId: string) => void;
}

/** Three thumbnails a row; each opens the viewer. */
export function PhotoGrid({ photoIds, onRemove }: PhotoGridProps) {
  const [viewedId, setViewedId] = useState<string | null>(null);

  return (
    <View style={styles.grid}>
      {photoIds.map((id, index) => (
        <View key={id} style={styles.cell}>
          <PhotoTile photoId={id} position={index + 1} onOpen={setViewedId} onRemove={onRemove} />
        </View>
      ))}
      <PhotoViewer
        photos={photoIds.map((id) => ({ id }))}
        photoId={viewedId}
        onChange={setViewedId}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
});

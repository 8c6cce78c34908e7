import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../theme/metrics';
import {PhotoThumbnail} from './PhotoThumbnail';
import {PhotoViewer} from './PhotoViewer';
import type {PhotoSource} from './usePhotoUri';

interface PhotoGridProps {
  photos: readonly PhotoSource[];
  columnCount?: number;
  /** Adds a Delete button to the viewer. */
  onDelete?: (photoId: string) => void;
}

/** Square thumbnails that open a full-screen viewer. */
export function PhotoGrid({photos, columnCount = 3, onDelete}: PhotoGridProps): ReactElement {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  // Rounded down, because floating-point error could otherwise wrap the last column.
  const cellPercent = Math.floor(9999 / columnCount) / 100;
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={[styles.cell, {width: `${cellPercent}%`}]}>
          <PhotoThumbnail
            photo={photo}
            label={`Photo ${index + 1}`}
            onPress={() => setViewerIndex(index)}
          />
        </View>
      ))}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onDelete={onDelete}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs},
  cell: {padding: spacing.xs},
});

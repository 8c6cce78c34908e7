import {type ComponentRef, type ReactElement, useRef, useState} from 'react';
import {Modal, ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {CONTROL_HEIGHT, spacing} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {clampNumber} from '../../utils/numbers';
import {AppText} from '../AppText';
import {ConfirmSheet} from '../ConfirmSheet';
import {IconButton} from '../IconButton';
import {Column, Row} from '../Stack';
import {PhotoPage} from './PhotoPage';
import type {PhotoSource} from './usePhotoUri';

interface PhotoViewerProps {
  photos: readonly PhotoSource[];
  initialIndex: number;
  onDelete?: (photoId: string) => void;
  onClose: () => void;
}

export function PhotoViewer({
  photos,
  initialIndex,
  onDelete,
  onClose,
}: PhotoViewerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const pagerRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [index, setIndex] = useState(initialIndex);
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const lastIndex = photos.length - 1;
  const currentPhoto = photos[index];

  function showPhoto(nextIndex: number): void {
    setIndex(nextIndex);
    pagerRef.current?.scrollTo({x: nextIndex * width, animated: false});
  }

  function deletePhoto(photoId: string): void {
    onClose();
    onDelete?.(photoId);
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Photo viewer"
      onRequestClose={onClose}>
      <View style={[styles.viewer, {paddingTop: insets.top, paddingBottom: insets.bottom}]}>
        <Row gap="md" style={styles.bar}>
          <IconButton icon="close" label="Close" variant="header" onPress={onClose} />
          <Column isFlexible>
            <AppText variant="bodyStrong" color="onHeader" numberOfLines={2}>
              {currentPhoto?.caption}
            </AppText>
          </Column>
          {onDelete && (
            <IconButton
              icon="trash-outline"
              label="Delete photo"
              variant="header"
              onPress={() => setIsConfirmingDelete(true)}
            />
          )}
        </Row>
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onContentSizeChange={() => showPhoto(index)}
          onScroll={({nativeEvent}) =>
            setIndex(clampNumber(Math.round(nativeEvent.contentOffset.x / width), 0, lastIndex))
          }>
          {photos.map((photo, photoIndex) => (
            <View key={photo.id} style={[styles.page, {width}]}>
              {Math.abs(photoIndex - index) <= 1 && <PhotoPage photo={photo} />}
            </View>
          ))}
        </ScrollView>
        <Row style={styles.bar}>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            variant="header"
            size={CONTROL_HEIGHT}
            isDisabled={index === 0}
            onPress={() => showPhoto(index - 1)}
          />
          <Column isFlexible>
            <AppText variant="bodyStrong" color="onHeader" align="center">
              {index + 1} of {photos.length}
            </AppText>
          </Column>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            variant="header"
            size={CONTROL_HEIGHT}
            isDisabled={index === lastIndex}
            onPress={() => showPhoto(index + 1)}
          />
        </Row>
      </View>
      {isConfirmingDelete && currentPhoto && (
        <ConfirmSheet
          title="Delete this photo?"
          message="It is removed from the visit and from this phone."
          confirm={{
            label: 'Delete',
            variant: 'danger',
            onPress: () => deletePhoto(currentPhoto.id),
          }}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Modal>
  );
}

const useStyles = createStylesHook(colors => ({
  viewer: {flex: 1, backgroundColor: colors.toast},
  bar: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  page: {height: '100%'},
}));

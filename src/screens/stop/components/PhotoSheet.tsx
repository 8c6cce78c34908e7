import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {CameraGate} from '../../../components/catalog/CameraGate';
import {Notice} from '../../../components/Notice';
import {PhotoGrid} from '../../../components/photos/PhotoGrid';
import {Sheet} from '../../../components/Sheet';
import {MAX_PHOTO_COUNT} from '../../../domain/visitDraft';
import {addPhoto, removePhoto} from '../../../domain/visitDraftEdits';
import type {DraftEditor} from '../../../features/visits/useDraftEditor';
import {spacing} from '../../../theme/metrics';
import {Viewfinder} from './Viewfinder';

interface PhotoSheetProps {
  editor: DraftEditor;
  onClose: () => void;
}

export function PhotoSheet({editor: {draft, editDraft}, onClose}: PhotoSheetProps): ReactElement {
  const {photoIds} = draft;
  const isAtLimit = photoIds.length >= MAX_PHOTO_COUNT;
  return (
    <Sheet
      isFullHeight
      title="Photos"
      subtitle={`${photoIds.length} of ${MAX_PHOTO_COUNT} taken`}
      onClose={onClose}
      footer={<Button label="Done" variant="secondary" isFlexible onPress={onClose} />}>
      <ScrollView contentContainerStyle={styles.content}>
        {isAtLimit ? (
          <Notice
            tone="accent"
            message={`A visit holds up to ${MAX_PHOTO_COUNT} photos. To take another, open one and delete it.`}
          />
        ) : (
          <CameraGate fallbackHint="You can complete the visit without photos.">
            {onUnavailable => (
              <Viewfinder
                onPhoto={photoId => editDraft(current => addPhoto(current, photoId))}
                onUnavailable={onUnavailable}
              />
            )}
          </CameraGate>
        )}
        {photoIds.length > 0 && (
          <PhotoGrid
            photos={photoIds.map(id => ({id}))}
            columnCount={isAtLimit ? undefined : MAX_PHOTO_COUNT}
            onDelete={photoId => editDraft(current => removePhoto(current, photoId))}
          />
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, gap: spacing.md},
});

import type {ReactElement} from 'react';

import {IconButton} from '../../../components/IconButton';
import type {VisitDraft} from '../../../domain/visitDraft';
import type {DraftEditor} from '../../../features/visits/useDraftEditor';
import {PhotoSheet} from './PhotoSheet';

export function PhotoButton({editor, size}: {editor: DraftEditor; size: number}): ReactElement {
  const photoCount = editor.draft.photoIds.length;

  // Kept in the draft, because the system often kills an app whose camera is open.
  function setOpenView(openView: VisitDraft['openView']): void {
    editor.editDraft(draft => ({...draft, openView}));
  }

  return (
    <>
      <IconButton
        icon={photoCount > 0 ? 'camera' : 'camera-outline'}
        label={photoCount > 0 ? `Photos: ${photoCount}` : 'Photos'}
        size={size}
        variant={photoCount > 0 ? 'primary' : 'secondary'}
        badgeCount={photoCount}
        onPress={() => setOpenView('camera')}
      />
      {editor.draft.openView === 'camera' && (
        <PhotoSheet editor={editor} onClose={() => setOpenView('slots')} />
      )}
    </>
  );
}

import {type ReactElement, useState} from 'react';

import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Sheet} from '../../../components/Sheet';
import {TextField} from '../../../components/TextField';
import type {DraftEditor} from '../../../features/visits/useDraftEditor';

const NOTE_MAX_LENGTH = 2000;

/** Opens the visit's note. Each keystroke goes into the draft, so closing discards nothing. */
export function NoteButton({editor, size}: {editor: DraftEditor; size: number}): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const {draft, editDraft} = editor;
  const hasNote = draft.note.trim() !== '';
  return (
    <>
      <IconButton
        icon={hasNote ? 'create' : 'create-outline'}
        label={hasNote ? 'Edit note' : 'Add note'}
        size={size}
        variant={hasNote ? 'primary' : 'secondary'}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Sheet
          title="Visit note"
          onClose={() => setIsEditing(false)}
          footer={<Button label="Done" isFlexible onPress={() => setIsEditing(false)} />}>
          <TextField
            label="Note"
            placeholder="Coin slot sticks, door light is out…"
            hint="Shown with this visit in the machine’s history."
            value={draft.note}
            onChangeText={note => editDraft(current => ({...current, note}))}
            maxLength={NOTE_MAX_LENGTH}
            multiline
            autoFocus
          />
        </Sheet>
      )}
    </>
  );
}

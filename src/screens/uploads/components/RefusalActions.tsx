import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {Column, Row} from '../../../components/Stack';
import {selectVisitDraft} from '../../../features/drafts/draftSelectors';
import type {Upload} from '../../../features/uploads/uploadSelectors';
import {retryUpload} from '../../../features/uploads/uploadThunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useAppNavigation} from '../../../navigation/rootStack';

interface RefusalActionsProps {
  upload: Upload;
  onDiscard: () => void;
}

export function RefusalActions({upload, onDiscard}: RefusalActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isEditable = upload.collection === 'visits' && upload.entry.kind !== 'skipped';
  // Retry would send the original and strand the corrections.
  const isBeingFixed = useAppSelector(state => selectVisitDraft(state, upload.id) !== undefined);

  return (
    <Column gap="sm">
      {isEditable && (
        <Button
          label="Fix and resend"
          isCompact
          onPress={() => navigation.navigate('ResumeVisit', {visitId: upload.id})}
        />
      )}
      <Row>
        <Button label="Discard" variant="neutral" isCompact isFlexible onPress={onDiscard} />
        {!isBeingFixed && (
          <Button
            label="Retry"
            variant="secondary"
            isCompact
            isFlexible
            onPress={() => dispatch(retryUpload(upload))}
          />
        )}
      </Row>
    </Column>
  );
}

import type {ReactElement} from 'react';

import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {isResend, type VisitDraft} from '../../../domain/visitDraft';
import {discardVisitDraft} from '../../../features/drafts/draftThunks';
import {useAppDispatch} from '../../../hooks/useStore';
import {useAppNavigation} from '../../../navigation/rootStack';

interface DiscardDraftSheetProps {
  draft: VisitDraft;
  onCancel: () => void;
}

export function getDiscardLabel(draft: VisitDraft): string {
  return isResend(draft) ? 'Discard these changes' : 'Discard this visit';
}

export function DiscardDraftSheet({draft, onCancel}: DiscardDraftSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  function discardDraft(): void {
    dispatch(discardVisitDraft(draft.id));
    navigation.goBack();
  }

  return (
    <ConfirmSheet
      title={`${getDiscardLabel(draft)}?`}
      message={
        isResend(draft)
          ? 'The visit stays in your uploads as you first saved it.'
          : 'Its counts, photos, note and cash amount are deleted. The machine’s levels stay as they were.'
      }
      cancelLabel="Keep"
      confirm={{label: 'Discard', variant: 'danger', onPress: discardDraft}}
      onCancel={onCancel}
    />
  );
}

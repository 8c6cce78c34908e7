import {type ReactElement, useEffect, useState} from 'react';

import {deleteAccount} from '../../features/accounts/accountThunks';
import {selectWaitingCount} from '../../features/uploads/uploadSelectors';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useToast} from '../../hooks/useToast';
import {uploadEntries} from '../../sync/uploadEntries';
import {formatCount} from '../../utils/formatNumbers';
import {Notice} from '../Notice';
import {DestructiveSheet} from './DestructiveSheet';

export function DeleteAccountSheet({onClose}: {onClose: () => void}): ReactElement {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const waitingCount = useAppSelector(selectWaitingCount);
  const [hasTriedUploading, setHasTriedUploading] = useState(false);
  const isUploading = waitingCount > 0 && !hasTriedUploading;
  const mustDiscard = waitingCount > 0 && hasTriedUploading;

  useEffect(() => {
    dispatch(uploadEntries()).then(() => setHasTriedUploading(true));
  }, [dispatch]);

  async function handleConfirm(): Promise<void> {
    await dispatch(deleteAccount());
    showToast({message: 'Your account was deleted'});
  }

  return (
    <DestructiveSheet
      title="Delete your account?"
      message="Your name and e-mail address are erased, and you are signed out everywhere. Visits that you recorded stay, without your name. This can’t be undone."
      confirmLabel={mustDiscard ? 'Discard and delete' : 'Delete account'}
      isBusy={isUploading}
      onConfirm={handleConfirm}
      onClose={onClose}>
      {isUploading && <Notice tone="accent" message="Sending your waiting uploads first…" />}
      {mustDiscard && (
        <Notice
          tone="warning"
          message={`${formatCount(waitingCount, 'upload')} couldn’t be sent, and will be lost.`}
        />
      )}
    </DestructiveSheet>
  );
}

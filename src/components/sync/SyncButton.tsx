import {type ReactElement, useState} from 'react';

import {useAppDispatch} from '../../hooks/useStore';
import {syncNow} from '../../sync/syncNow';
import {Button, type ButtonProps} from '../Button';

/** Syncs at once instead of waiting for the next automatic retry. */
export function SyncButton(buttonProps: Omit<ButtonProps, 'onPress' | 'isLoading'>): ReactElement {
  const dispatch = useAppDispatch();
  const [isSyncing, setIsSyncing] = useState(false);

  async function handlePress(): Promise<void> {
    setIsSyncing(true);
    await dispatch(syncNow());
    setIsSyncing(false);
  }

  return <Button {...buttonProps} isLoading={isSyncing} onPress={handlePress} />;
}

import type {ReactElement} from 'react';

import {isConnectionError} from '../services/apiError';
import {getErrorMessage} from '../services/errorMessages';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** Replaces content that could not be loaded. */
export function ErrorState({error, onRetry}: ErrorStateProps): ReactElement {
  const retryButton = <Button label="Retry" icon="refresh" variant="secondary" onPress={onRetry} />;
  if (isConnectionError(error)) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title="No connection"
        message="This needs a connection. Check your signal and try again.">
        {retryButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title="Couldn’t load this"
      message={getErrorMessage(error)}>
      {retryButton}
    </EmptyState>
  );
}

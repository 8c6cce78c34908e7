import {type ReactElement, type ReactNode, useState} from 'react';

import {ACCOUNT_ERROR_MESSAGES} from '../../features/accounts/accountErrors';
import {getErrorMessage, type MessagesByCode} from '../../services/errorMessages';
import {ConfirmSheet} from '../ConfirmSheet';
import {ErrorNotice} from '../ErrorNotice';

interface DestructiveSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  errorMessages?: MessagesByCode;
  isBusy?: boolean;
  children?: ReactNode;
}

/** Asks before a request that cannot be undone. */
export function DestructiveSheet({
  confirmLabel,
  onConfirm,
  onClose,
  errorMessages = ACCOUNT_ERROR_MESSAGES,
  isBusy,
  children,
  ...textProps
}: DestructiveSheetProps): ReactElement {
  const [request, setRequest] = useState<{isPending?: boolean; errorMessage?: string}>({});

  function handleConfirm(): void {
    setRequest({isPending: true});
    onConfirm().then(onClose, error =>
      setRequest({errorMessage: getErrorMessage(error, errorMessages)}),
    );
  }

  return (
    <ConfirmSheet
      {...textProps}
      confirm={{
        label: confirmLabel,
        variant: 'danger',
        isLoading: isBusy || request.isPending,
        onPress: handleConfirm,
      }}
      onCancel={onClose}>
      {children}
      <ErrorNotice message={request.errorMessage} />
    </ConfirmSheet>
  );
}

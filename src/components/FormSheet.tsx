import {type ReactElement, type ReactNode, useState} from 'react';

import {Button, type ButtonProps} from './Button';
import {DiscardSheet} from './DiscardSheet';
import {Notice} from './Notice';
import {Sheet} from './Sheet';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  /** Whether closing must be confirmed because it would discard input. */
  isDirty: boolean;
  /** An error that belongs to no field. */
  error?: string;
  submit: ButtonProps;
  /** As on Sheet. */
  isFullHeight?: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet({
  title,
  subtitle,
  isDirty,
  error,
  submit,
  isFullHeight,
  onClose,
  children,
}: FormSheetProps): ReactElement {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = isDirty ? () => setIsConfirmingDiscard(true) : onClose;
  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      isFullHeight={isFullHeight}
      onClose={requestClose}
      notice={error ? <Notice tone="danger" message={error} /> : null}
      footer={
        <>
          <Button label="Cancel" variant="neutral" isFlexible onPress={requestClose} />
          <Button isFlexible {...submit} />
        </>
      }>
      {children}
      {isConfirmingDiscard && (
        <DiscardSheet onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}

import type {ReactElement, ReactNode} from 'react';

import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Sheet} from './Sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirm: ButtonProps;
  onCancel: () => void;
  cancelLabel?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirm,
  onCancel,
  cancelLabel = 'Cancel',
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button label={cancelLabel} variant="neutral" isFlexible onPress={onCancel} />
          <Button isFlexible {...confirm} />
        </>
      }>
      <AppText color="textMuted">{message}</AppText>
      {children}
    </Sheet>
  );
}

import type {ReactElement, ReactNode} from 'react';

import {CONTROL_HEIGHT, radius, spacing} from '../theme/metrics';
import {createStylesHook} from '../theme/useTheme';
import {AppText} from './AppText';
import {Column} from './Stack';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A form control with its label above, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & {children: ReactNode}): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="secondaryStrong" color="danger">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="secondary" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export const useFieldBoxStyles = createStylesHook(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
}));

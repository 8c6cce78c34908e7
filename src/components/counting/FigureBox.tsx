import type {ReactElement} from 'react';

import {radius} from '../../theme/metrics';
import {createStylesHook} from '../../theme/useTheme';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

export const FIGURE_BOX_SIZE = 46;

interface FigureBoxProps {
  /** Screen readers read "{label}: {value}". */
  label: string;
  value: number | undefined;
  /** Shown above the value. */
  caption?: string;
  isFilled?: boolean;
  isActive: boolean;
  isInvalid?: boolean;
  onPress: () => void;
}

/** A number that is entered on the pad, so that the system keyboard never opens. */
export function FigureBox({
  label,
  value,
  caption,
  isFilled,
  isActive,
  isInvalid,
  onPress,
}: FigureBoxProps): ReactElement {
  const styles = useStyles();
  const valueColor = isInvalid ? 'danger' : 'text';
  return (
    <Touchable
      aria-label={`${label}: ${value ?? 'blank'}`}
      onPress={() => onPress()}
      style={[
        styles.box,
        Boolean(caption) && styles.captioned,
        isFilled && styles.filled,
        isActive && styles.active,
        isInvalid && styles.invalid,
      ]}>
      {caption ? (
        <AppText variant="caption" color={isInvalid ? 'danger' : 'textMuted'}>
          {caption}
        </AppText>
      ) : null}
      <AppText
        variant={value === undefined ? 'body' : 'figure'}
        color={value === undefined ? 'textMuted' : valueColor}>
        {value ?? '–'}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: FIGURE_BOX_SIZE,
    minHeight: FIGURE_BOX_SIZE,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.field,
    backgroundColor: colors.field,
  },
  captioned: {minWidth: 60},
  filled: {borderColor: colors.surfaceRaised, backgroundColor: colors.surfaceRaised},
  active: {borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.field},
  invalid: {borderWidth: 2, borderColor: colors.danger, backgroundColor: colors.dangerTint},
}));

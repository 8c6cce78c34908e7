import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {radius, spacing} from '../../../theme/metrics';
import {createStylesHook, useTheme} from '../../../theme/useTheme';
import {formatInteger} from '../../../utils/formatNumbers';

const APPEARANCE_BY_OUTCOME = {
  added: {label: 'To add', tone: 'success'},
  changed: {label: 'To change', tone: 'accent'},
  refused: {label: 'Refused', tone: 'danger'},
} as const;

export type ListedOutcome = keyof typeof APPEARANCE_BY_OUTCOME;

interface OutcomeTileProps {
  outcome: ListedOutcome;
  rowCount: number;
  isSelected: boolean;
  onPress: () => void;
}

export function OutcomeTile({
  outcome,
  rowCount,
  isSelected,
  onPress,
}: OutcomeTileProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const {label, tone} = APPEARANCE_BY_OUTCOME[outcome];
  const selectedStyle = {borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`]};
  return (
    <Touchable
      role="radio"
      aria-label={`${label}: ${formatInteger(rowCount)}`}
      aria-checked={isSelected}
      disabled={rowCount === 0}
      onPress={() => onPress()}
      style={[styles.tile, isSelected && selectedStyle]}>
      <AppText
        variant={rowCount < 1000 ? 'figureLarge' : 'figure'}
        color={rowCount > 0 ? tone : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {formatInteger(rowCount)}
      </AppText>
      <AppText variant="secondaryStrong" color={isSelected ? tone : 'text'} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));

import type {ReactElement} from 'react';
import {View} from 'react-native';

import {radius, spacing} from '../theme/metrics';
import {createStylesHook} from '../theme/useTheme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  segments: readonly Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The tabs inside a screen's header. */
export function SegmentedControl<Value extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map(segment => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{top: spacing.xs, bottom: spacing.xs}}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <AppText
              variant="secondaryStrong"
              color={isSelected ? 'headerSelectionText' : 'onHeader'}
              numberOfLines={1}
              adjustsFontSizeToFit>
              {segment.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radius.button,
    backgroundColor: colors.headerTrack,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.field,
  },
  selected: {backgroundColor: colors.onHeader},
}));

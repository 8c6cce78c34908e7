import {type ReactElement, useState} from 'react';
import {TextInput, View} from 'react-native';

import {MIN_TOUCH_SIZE, radius} from '../theme/metrics';
import {fonts} from '../theme/typography';
import {createStylesHook} from '../theme/useTheme';
import {clampNumber} from '../utils/numbers';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

const DIGIT_WIDTH = 12.5;
const MIN_DIGIT_COUNT = 4;
const BUTTON_WIDTH = 38;
const BUTTON_HIT_SLOP = (MIN_TOUCH_SIZE - BUTTON_WIDTH) / 2;

interface StepperProps {
  /** Names the value for screen readers: "Increase {label}". */
  label: string;
  value: number;
  min?: number;
  max: number;
  onChange: (value: number) => void;
}

/** A whole number that is stepped or typed. */
export function Stepper({label, value, min = 0, max, onChange}: StepperProps): ReactElement {
  const styles = useStyles();
  const [isCleared, setIsCleared] = useState(false);

  function setValue(nextValue: number): void {
    setIsCleared(false);
    onChange(clampNumber(nextValue, min, max));
  }

  function handleChangeText(text: string): void {
    if (/^\d*$/.test(text)) {
      setValue(Number(text));
      setIsCleared(text === '');
    }
  }

  return (
    <View style={styles.stepper}>
      <Touchable
        aria-label={`Decrease ${label}`}
        disabled={value <= min}
        hitSlop={BUTTON_HIT_SLOP}
        onPress={() => setValue(value - 1)}
        style={styles.button}>
        <Icon name="remove" />
      </Touchable>
      <TextInput
        aria-label={label}
        value={isCleared ? '' : String(value)}
        onChangeText={handleChangeText}
        onBlur={() => setIsCleared(false)}
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        allowFontScaling={false}
        style={[
          styles.input,
          {width: Math.max(String(value).length, MIN_DIGIT_COUNT) * DIGIT_WIDTH},
        ]}
      />
      <Touchable
        aria-label={`Increase ${label}`}
        disabled={value >= max}
        hitSlop={BUTTON_HIT_SLOP}
        onPress={() => setValue(value + 1)}
        style={styles.button}>
        <Icon name="add" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  stepper: {
    flexDirection: 'row',
    // Yoga widens a row with a flexGrow child to all available space, so no child has one.
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: radius.field,
    backgroundColor: colors.surfaceRaised,
  },
  button: {flexShrink: 1, alignItems: 'center', justifyContent: 'center', width: BUTTON_WIDTH},
  input: {
    flexShrink: 1,
    // Fits two digits.
    minWidth: 28,
    padding: 0,
    fontFamily: fonts.extraBold,
    fontSize: 18,
    textAlign: 'center',
    color: colors.text,
  },
}));

import {createRange} from '../../utils/numbers';
import type {PadKey} from './KeyGrid';

/** No slot holds more than 99. */
export const MAX_DIGIT_COUNT = 2;

interface DigitEntry {
  digits: string;
  onChange: (digits: string) => void;
  isValid: boolean;
  onDone: () => void;
}

/** The keys for typing a number. Each digit is where the count pad has it; a third starts over. */
export function createDigitKeys({digits, onChange, isValid, onDone}: DigitEntry): PadKey[] {
  const prefix = digits.length < MAX_DIGIT_COUNT ? digits : '';
  return [
    ...createRange(10).map(digit => ({
      label: String(digit),
      text: String(digit),
      onPress: () => onChange(`${prefix}${digit}`),
    })),
    {
      label: 'Delete digit',
      icon: 'backspace-outline',
      onPress: () => onChange(digits.slice(0, -1)),
    },
    {label: 'Done', icon: 'checkmark', variant: 'primary', isDisabled: !isValid, onPress: onDone},
  ];
}

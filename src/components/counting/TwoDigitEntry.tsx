import {type ReactElement, useState} from 'react';

import {getCapacityMessage} from '../../features/visits/visitMessages';
import {useDevice} from '../../hooks/useDevice';
import type {Slot} from '../../services/generatedApi';
import {AppText} from '../AppText';
import {Notice} from '../Notice';
import {createDigitKeys, MAX_DIGIT_COUNT} from './digitKeys';
import {KeyGrid} from './KeyGrid';
import {PadHeader} from './PadHeader';

interface TwoDigitEntryProps {
  slot: Slot;
  title: string;
  onCount: (counted: number) => void;
  onCancel: () => void;
}

/** Takes a count that has no key of its own. The second digit records it. */
export function TwoDigitEntry({slot, title, onCount, onCancel}: TwoDigitEntryProps): ReactElement {
  const {haptics} = useDevice();
  const [digits, setDigits] = useState('');
  const isAboveCapacity = Number(digits) > slot.capacity;

  function handleChange(nextDigits: string): void {
    const isValid = Number(nextDigits) <= slot.capacity;
    if (isValid && nextDigits.length === MAX_DIGIT_COUNT) {
      onCount(Number(nextDigits));
    } else {
      haptics.playFeedback(isValid ? 'tick' : 'error');
      setDigits(nextDigits);
    }
  }

  const digitKeys = createDigitKeys({
    digits,
    onChange: handleChange,
    isValid: digits !== '' && !isAboveCapacity,
    onDone: () => onCount(Number(digits)),
  });
  return (
    <>
      {isAboveCapacity && <Notice tone="danger" message={getCapacityMessage(slot)} />}
      <PadHeader title={title} subtitle={`Type the number, up to ${slot.capacity}`}>
        <AppText variant="figureLarge" color={isAboveCapacity ? 'danger' : 'accent'}>
          {digits.padEnd(MAX_DIGIT_COUNT, '_')}
        </AppText>
      </PadHeader>
      <KeyGrid keys={digitKeys} footer={{label: 'Cancel', text: 'Cancel', onPress: onCancel}} />
    </>
  );
}

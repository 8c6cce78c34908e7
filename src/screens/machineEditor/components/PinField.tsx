import {type ReactElement, useState} from 'react';
import {useController} from 'react-hook-form';

import {Button} from '../../../components/Button';
import {Field} from '../../../components/Field';
import {PinView} from '../../../components/machines/PinView';
import {Notice} from '../../../components/Notice';
import {TextButton} from '../../../components/TextButton';
import {useDevice} from '../../../hooks/useDevice';
import type {MachineForm} from '../machineForm';

type PositionStatus = 'idle' | 'pending' | 'denied' | 'failed';

export function PinField({form}: {form: MachineForm}): ReactElement {
  const {location, permissions} = useDevice();
  const {field} = useController({control: form.control, name: 'pin'});
  const [status, setStatus] = useState<PositionStatus>('idle');

  async function movePinToDevice(): Promise<void> {
    setStatus('pending');
    try {
      const position = await location.getPosition();
      setStatus(position ? 'idle' : 'denied');
      if (position) {
        field.onChange(position);
      }
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Field
      label="Map pin"
      hint={field.value && location.PinMap ? 'Drag the pin to the exact spot.' : 'Optional.'}>
      {field.value && (
        <PinView
          pin={field.value}
          onPinChange={field.onChange}
          action={<TextButton label="Remove pin" onPress={() => field.onChange(null)} />}
        />
      )}
      <Button
        label="Use my position"
        icon="locate-outline"
        variant="secondary"
        isCompact
        isLoading={status === 'pending'}
        onPress={movePinToDevice}
      />
      {status === 'denied' && (
        <Notice
          tone="warning"
          message="Location access is off. Allow it in your phone’s settings to set a pin."
          action={{label: 'Settings', onPress: () => permissions.openSystemSettings()}}
        />
      )}
      {status === 'failed' && (
        <Notice
          tone="warning"
          message="Couldn’t find your position. Try again near a window or outdoors."
        />
      )}
    </Field>
  );
}

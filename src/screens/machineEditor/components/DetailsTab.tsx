import type {ReactElement} from 'react';
import {Controller} from 'react-hook-form';

import {Button} from '../../../components/Button';
import {Footer} from '../../../components/Footer';
import {FormTextField} from '../../../components/FormTextField';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {useMachineArchiving} from '../../../components/machines/useMachineArchiving';
import {ScrollBody} from '../../../components/ScrollBody';
import {ArchiveButton} from '../../../components/setup/ArchiveButton';
import {Stepper} from '../../../components/Stepper';
import {NAME_MAX_LENGTH} from '../../../domain/limits';
import type {Machine} from '../../../services/generatedApi';
import {formatCount} from '../../../utils/formatNumbers';
import {
  ACCESS_NOTES_MAX_LENGTH,
  LOCATION_MAX_LENGTH,
  type MachineForm,
  MAX_SERVICE_INTERVAL_DAYS,
} from '../machineForm';
import {PinField} from './PinField';
import {WarehouseField} from './WarehouseField';

interface DetailsTabProps {
  form: MachineForm;
  machine?: Machine;
  onNext: () => void;
}

export function DetailsTab({form, machine, onNext}: DetailsTabProps): ReactElement {
  const toggleArchived = useMachineArchiving();
  return (
    <>
      <ScrollBody>
        <FormTextField
          control={form.control}
          name="name"
          label="Name"
          placeholder="What your drivers call it"
          maxLength={NAME_MAX_LENGTH}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('locationText')}
        />
        <FormTextField
          control={form.control}
          name="locationText"
          label="Location"
          placeholder="Building, floor or street address"
          maxLength={LOCATION_MAX_LENGTH}
          enterKeyHint="done"
        />
        <WarehouseField form={form} />
        <Controller
          control={form.control}
          name="serviceIntervalDays"
          render={({field}) => (
            <ListGroup>
              <ListRow
                title="Service interval"
                subtitle={`Overdue ${formatCount(field.value, 'day')} after a visit`}
                trailing={
                  <Stepper
                    label="Service interval in days"
                    value={field.value}
                    min={1}
                    max={MAX_SERVICE_INTERVAL_DAYS}
                    onChange={field.onChange}
                  />
                }
              />
            </ListGroup>
          )}
        />
        <FormTextField
          control={form.control}
          name="accessNotes"
          label="Access notes"
          hint="Optional. Drivers see this: opening hours, parking, who has the key."
          maxLength={ACCESS_NOTES_MAX_LENGTH}
          multiline
        />
        <PinField form={form} />
        {machine && (
          <ArchiveButton
            noun="machine"
            isArchived={machine.archived}
            onPress={() => toggleArchived(machine)}
          />
        )}
      </ScrollBody>
      {!machine && (
        <Footer>
          <Button label="Next: slots" trailingIcon="arrow-forward" isFlexible onPress={onNext} />
        </Footer>
      )}
    </>
  );
}

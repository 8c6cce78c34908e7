import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';

import {Chip} from '../../../components/Chip';
import {Field} from '../../../components/Field';
import {FormSheet} from '../../../components/FormSheet';
import {Notice} from '../../../components/Notice';
import {Row} from '../../../components/Stack';
import {Stepper} from '../../../components/Stepper';
import {useMembership} from '../../../hooks/useMembership';
import {setFormErrors} from '../../../services/errorMessages';
import {useSaveSettings} from '../useSaveSettings';

const PRESET_PERCENTAGES = [25, 40, 50, 60];
const EXAMPLE_CAPACITY = 10;

function describeThreshold(thresholdPct: number): string {
  const highestLowLevel = Math.ceil((EXAMPLE_CAPACITY * thresholdPct) / 100) - 1;
  return highestLowLevel > 0
    ? `A slot that holds ${EXAMPLE_CAPACITY} needs service once it is down to ${highestLowLevel}.`
    : `A slot that holds ${EXAMPLE_CAPACITY} needs service only once it is empty.`;
}

export function ThresholdSheet({onClose}: {onClose: () => void}): ReactElement {
  const {restockThresholdPct} = useMembership().organization;
  const {saveOrganization} = useSaveSettings();
  const form = useForm({defaultValues: {restockThresholdPct}});
  const {field} = useController({control: form.control, name: 'restockThresholdPct'});
  const {errors, isDirty, isSubmitting} = form.formState;
  const submitForm = form.handleSubmit(changes =>
    saveOrganization(changes).then(onClose, error => setFormErrors(form, error)),
  );

  return (
    <FormSheet
      title="Restock threshold"
      subtitle="A machine needs service when any slot falls below this."
      isDirty={isDirty}
      error={errors.root?.message}
      submit={{label: 'Save', isLoading: isSubmitting, onPress: submitForm}}
      onClose={onClose}>
      <Field label="Percent of capacity">
        <Stepper
          label="Percent of capacity"
          value={field.value}
          max={100}
          onChange={field.onChange}
        />
      </Field>
      <Row isWrapping>
        {PRESET_PERCENTAGES.map(percentage => (
          <Chip
            key={percentage}
            label={`${percentage}%`}
            isSelected={percentage === field.value}
            onPress={() => field.onChange(percentage)}
          />
        ))}
      </Row>
      <Notice tone="accent" message={describeThreshold(field.value)} />
    </FormSheet>
  );
}

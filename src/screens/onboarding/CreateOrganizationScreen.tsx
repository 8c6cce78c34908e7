import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {z} from 'zod';

import {RegionPickerSheet, type RegionSetting} from '../../components/accounts/RegionPickerSheet';
import {FormTextField} from '../../components/FormTextField';
import {SelectField} from '../../components/SelectField';
import {NAME_MAX_LENGTH} from '../../domain/limits';
import {nameSchema} from '../../domain/nameSchema';
import {formatCurrency, formatTimeZone, proposeRegion} from '../../domain/regions';
import {useDevice} from '../../hooks/useDevice';
import {useCreateOrganizationMutation} from '../../services/generatedApi';
import {OnboardingForm} from './components/OnboardingForm';

const organizationSchema = z.object({
  displayName: nameSchema,
  name: nameSchema,
  currency: z.string(),
  timeZone: z.string(),
});

export function CreateOrganizationScreen(): ReactElement {
  const {systemLocale} = useDevice();
  const [createOrganization] = useCreateOrganizationMutation();
  const [openPicker, setOpenPicker] = useState<RegionSetting | null>(null);
  const form = useForm({
    resolver: zodResolver(organizationSchema),
    defaultValues: {displayName: '', name: '', ...proposeRegion(systemLocale)},
  });
  const {control, formState} = form;
  const [currency, timeZone] = useWatch({control, name: ['currency', 'timeZone']});

  return (
    <OnboardingForm
      title="New organization"
      subtitle="You’ll be its manager"
      form={form}
      submitLabel="Create organization"
      sendRequest={input => createOrganization({organizationInputRequest: input})}>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        maxLength={NAME_MAX_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('name')}
      />
      <FormTextField
        control={control}
        name="name"
        label="Organization name"
        maxLength={NAME_MAX_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <SelectField
        label="Currency"
        hint="For prices and sales. It can’t be changed later."
        value={formatCurrency(currency)}
        placeholder="Choose a currency"
        onPress={() => setOpenPicker('currency')}
      />
      <SelectField
        label="Time zone"
        hint="Sets when your day starts and when the 6:00 alerts arrive."
        error={formState.errors.timeZone?.message}
        value={formatTimeZone(timeZone)}
        placeholder="Choose a time zone"
        onPress={() => setOpenPicker('timeZone')}
      />
      {openPicker && (
        <RegionPickerSheet
          setting={openPicker}
          value={form.getValues(openPicker)}
          onSelect={value => form.setValue(openPicker, value, {shouldValidate: true})}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </OnboardingForm>
  );
}

import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {FormTextField} from '../../components/FormTextField';
import {inviteCodeSchema} from '../../domain/accountSchemas';
import {NAME_MAX_LENGTH} from '../../domain/limits';
import {nameSchema} from '../../domain/nameSchema';
import {useRedeemInviteMutation} from '../../services/generatedApi';
import {OnboardingForm} from './components/OnboardingForm';

const redeemSchema = z.object({code: inviteCodeSchema, displayName: nameSchema});

export function JoinOrganizationScreen(): ReactElement {
  const [redeemInvite] = useRedeemInviteMutation();
  const form = useForm({
    resolver: zodResolver(redeemSchema),
    defaultValues: {code: '', displayName: ''},
  });

  return (
    <OnboardingForm
      title="Join an organization"
      subtitle="With the code from your manager"
      form={form}
      submitLabel="Join"
      sendRequest={input => redeemInvite({redeemInputRequest: input})}>
      <FormTextField
        control={form.control}
        name="code"
        label="Invite code"
        hint="6 letters and digits."
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('displayName')}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Your team sees it on routes and visits."
        maxLength={NAME_MAX_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
    </OnboardingForm>
  );
}

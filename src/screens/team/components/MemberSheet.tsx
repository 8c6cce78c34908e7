import {zodResolver} from '@hookform/resolvers/zod';
import {type ReactElement, useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';

import {FormSheet} from '../../../components/FormSheet';
import {FormTextField} from '../../../components/FormTextField';
import {TextButton} from '../../../components/TextButton';
import {NAME_MAX_LENGTH} from '../../../domain/limits';
import {nameSchema} from '../../../domain/nameSchema';
import {ACCOUNT_ERROR_MESSAGES} from '../../../features/accounts/accountErrors';
import {useToast} from '../../../hooks/useToast';
import {setFormErrors} from '../../../services/errorMessages';
import {
  type PatchedMemberInputRequest,
  type TeamMember,
  useUpdateMemberMutation,
} from '../../../services/generatedApi';
import {DeactivateSheet} from './DeactivateSheet';
import {RolePicker} from './RolePicker';

const memberSchema = z.object({displayName: nameSchema, role: z.enum(['driver', 'manager'])});

interface MemberSheetProps {
  member: TeamMember;
  onClose: () => void;
}

export function MemberSheet({member, onClose}: MemberSheetProps): ReactElement {
  const {displayName, role} = member;
  const showToast = useToast();
  const [updateMember, {isLoading}] = useUpdateMemberMutation();
  const [isDeactivating, setIsDeactivating] = useState(false);
  const form = useForm({resolver: zodResolver(memberSchema), defaultValues: {displayName, role}});
  const {field: roleField} = useController({control: form.control, name: 'role'});
  const showError = (error: unknown): void => setFormErrors(form, error, ACCOUNT_ERROR_MESSAGES);

  async function saveMember(changes: PatchedMemberInputRequest, outcome: string): Promise<void> {
    const savedMember = await updateMember({
      id: member.uid,
      // An untouched field is left out, so it cannot undo someone else's change.
      patchedMemberInputRequest: {
        ...changes,
        displayName: changes.displayName === displayName ? undefined : changes.displayName,
        role: changes.role === role ? undefined : changes.role,
      },
    }).unwrap();
    onClose();
    showToast({message: `${savedMember.displayName} ${outcome}`});
  }

  const submitForm = form.handleSubmit(changes => saveMember(changes, 'saved').catch(showError));
  const restoreAccess = form.handleSubmit(changes =>
    saveMember({...changes, active: true}, 'restored').catch(showError),
  );

  return (
    <FormSheet
      title={`Edit ${role}`}
      subtitle={member.email}
      isDirty={form.formState.isDirty}
      error={form.formState.errors.root?.message}
      submit={{label: 'Save', isLoading, onPress: submitForm}}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Name"
        maxLength={NAME_MAX_LENGTH}
        autoCapitalize="words"
      />
      <RolePicker value={roleField.value} onChange={roleField.onChange} />
      {member.active ? (
        <TextButton
          label={`Deactivate ${role}`}
          icon="person-remove-outline"
          tone="danger"
          onPress={() => setIsDeactivating(true)}
        />
      ) : (
        <TextButton label="Restore access" icon="arrow-undo-outline" onPress={restoreAccess} />
      )}
      {isDeactivating && (
        <DeactivateSheet
          member={member}
          onConfirm={() => saveMember({active: false}, 'deactivated')}
          onClose={() => setIsDeactivating(false)}
        />
      )}
    </FormSheet>
  );
}

import {type ReactElement, useState} from 'react';

import {FormSheet} from '../../../components/FormSheet';
import {getErrorMessage} from '../../../services/errorMessages';
import {type Invite, type Role, useCreateInviteMutation} from '../../../services/generatedApi';
import {RolePicker} from './RolePicker';

interface NewInviteSheetProps {
  onCreated: (invite: Invite) => void;
  onClose: () => void;
}

export function NewInviteSheet({onCreated, onClose}: NewInviteSheetProps): ReactElement {
  const [role, setRole] = useState<Role>('driver');
  const [createInvite, {error, isLoading}] = useCreateInviteMutation();

  async function submitForm(): Promise<void> {
    const {data: invite} = await createInvite({inviteInputRequest: {role}});
    if (invite) {
      onCreated(invite);
    }
  }

  return (
    <FormSheet
      title="Invite someone"
      subtitle="You get a code for one person. It lasts 7 days."
      isDirty={false}
      error={error && getErrorMessage(error)}
      submit={{label: 'Create invite', isLoading, onPress: submitForm}}
      onClose={onClose}>
      <RolePicker value={role} onChange={setRole} />
    </FormSheet>
  );
}

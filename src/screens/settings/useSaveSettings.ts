import {useAppDispatch} from '../../hooks/useStore';
import {
  type PatchedOrganizationSettingsInputRequest,
  type PatchedProfileInputRequest,
  useUpdateMeMutation,
  useUpdateOrganizationMutation,
} from '../../services/generatedApi';
import {pullChanges} from '../../sync/pullChanges';

interface SaveSettings {
  saveProfile: (changes: PatchedProfileInputRequest) => Promise<void>;
  saveOrganization: (changes: PatchedOrganizationSettingsInputRequest) => Promise<void>;
}

/** Settings are shown from the snapshot, so each save resolves only after the pull. */
export function useSaveSettings(): SaveSettings {
  const dispatch = useAppDispatch();
  const [updateMe] = useUpdateMeMutation();
  const [updateOrganization] = useUpdateOrganizationMutation();
  return {
    async saveProfile(changes) {
      await updateMe({patchedProfileInputRequest: changes}).unwrap();
      await dispatch(pullChanges());
    },
    async saveOrganization(changes) {
      await updateOrganization({patchedOrganizationSettingsInputRequest: changes}).unwrap();
      await dispatch(pullChanges());
    },
  };
}

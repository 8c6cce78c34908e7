import {sendAuthorizedRequest} from '../../services/authorizedRequest';
import {api, type VerifyInputRequest} from '../../services/generatedApi';
import type {AppThunk} from '../../store';
import {getMemberKeyPrefix} from '../localEntries/entryKeys';
import {selectToken} from '../session/sessionSelectors';
import {membershipChanged, sessionEnded} from '../session/sessionSlice';
import {startSession} from '../session/sessionThunks';
import {discardLocalEntries} from '../uploads/uploadThunks';
import {revokeSession} from './sessionRevocation';

/** Rejects with an ApiError, and then leaves the current session as it is. */
export function signInWithLink(verifyInputRequest: VerifyInputRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const request = api.endpoints.verifySignInLink.initiate({verifyInputRequest}, {track: false});
    const session = await dispatch(request).unwrap();
    const previousToken = selectToken(getState());
    await dispatch(startSession(session.token));
    if (previousToken !== null) {
      dispatch(revokeSession(previousToken));
    }
  };
}

/**
 * Sends a DELETE that ends the membership, then deletes the member's entries from this phone.
 * It is not a mutation, because the pull that follows one would report an expired session.
 */
function deleteMembership(url: string, params?: {name: string}): AppThunk<Promise<void>> {
  return async (dispatch, getState, {device: {keyValueStorage}}) => {
    const {memberUid} = getState().localEntries;
    const {error} = await dispatch(sendAuthorizedRequest({method: 'DELETE', url, params}));
    if (error) {
      throw error;
    }
    if (memberUid === null) {
      return;
    }
    if (memberUid === getState().localEntries.memberUid) {
      await dispatch(discardLocalEntries());
    } else {
      // Another request noticed the deletion first, and has removed the entries from the state.
      const keys = await keyValueStorage.getAllKeys();
      const prefix = getMemberKeyPrefix(memberUid);
      await keyValueStorage.removeMany(keys.filter(key => key.startsWith(prefix)));
    }
  };
}

export function deleteAccount(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(deleteMembership('/me'));
    dispatch(sessionEnded({isExpired: false}));
  };
}

export function deleteOrganization(name: string): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(deleteMembership('/orgs/current', {name}));
    dispatch(membershipChanged({hasNoOrganization: true}));
  };
}

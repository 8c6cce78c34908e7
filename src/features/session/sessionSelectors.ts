import type {RootState} from '../../store';

/** 'starting' lasts until the stored data is read and, without a snapshot, the first sync ends. */
export type SessionPhase = 'starting' | 'signedOut' | 'noOrganization' | 'member';

export function selectSessionPhase({session, snapshot}: RootState): SessionPhase {
  if (session.storageStatus !== 'read') {
    return 'starting';
  }
  if (session.token === null) {
    return 'signedOut';
  }
  if (snapshot.member) {
    return 'member';
  }
  return session.hasNoOrganization ? 'noOrganization' : 'starting';
}

export function selectToken(state: RootState): string | null {
  return state.session.token;
}

export function selectIsSessionExpired(state: RootState): boolean {
  return state.session.isExpired;
}

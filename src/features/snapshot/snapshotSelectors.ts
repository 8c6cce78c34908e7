import {createSelector} from '@reduxjs/toolkit';

import type {Membership} from '../../hooks/useMembership';
import type {RootState} from '../../store';

export const selectMembership = createSelector(
  [(state: RootState) => state.snapshot.member, (state: RootState) => state.snapshot.organization],
  (member, organization): Membership | null =>
    member && organization && {member, organization, isManager: member.role === 'manager'},
);

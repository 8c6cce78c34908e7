import {createContext} from 'react';

import type {Member, Organization} from '../services/generatedApi';
import {useRequiredContext} from './useRequiredContext';

export interface Membership {
  member: Member;
  organization: Organization;
  isManager: boolean;
}

export const MembershipContext = createContext<Membership | null>(null);

/** The signed-in member and their organization, on any screen behind sign-in. */
export function useMembership(): Membership {
  return useRequiredContext(MembershipContext, 'MembershipContext');
}

import type {Role, TeamMember} from '../services/generatedApi';
import {formatCount} from '../utils/formatNumbers';

export const ROLE_LABELS: Record<Role, string> = {driver: 'Driver', manager: 'Manager'};

export function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}

export function describeRoleAndRoutes({role, routeCount}: TeamMember): string {
  return `${ROLE_LABELS[role]} · ${routeCount > 0 ? formatCount(routeCount, 'route') : 'No route'}`;
}

/** `displayName` is null for a deleted account. */
export function formatMemberName(displayName: string | null): string {
  return displayName ?? 'Former member';
}

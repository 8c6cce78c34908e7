import type {ReactElement} from 'react';

import {DestructiveSheet} from '../../../components/accounts/DestructiveSheet';
import {Notice} from '../../../components/Notice';
import type {TeamMember} from '../../../services/generatedApi';
import {formatCount} from '../../../utils/formatNumbers';

interface DeactivateSheetProps {
  member: TeamMember;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

export function DeactivateSheet({member, ...handlers}: DeactivateSheetProps): ReactElement {
  return (
    <DestructiveSheet
      title={`Deactivate this ${member.role}?`}
      message={`${member.displayName} loses access at once, until you restore it. Their visits are kept.`}
      confirmLabel="Deactivate"
      {...handlers}>
      {member.hasUnfinishedRoute && (
        <Notice
          tone="warning"
          message="They are in the middle of a route. Visits still on their phone can’t upload until you restore their access."
        />
      )}
      {member.routeCount > 0 && (
        <Notice
          tone="accent"
          message={`${formatCount(member.routeCount, 'route')} will be left without a driver.`}
        />
      )}
    </DestructiveSheet>
  );
}

import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Column, Row} from '../../../components/Stack';
import {SyncBadge} from '../../../components/sync/SyncBadge';
import type {SyncState} from '../../../features/localEntries/entryTypes';
import type {VisitKind} from '../../../services/generatedApi';
import type {Tone} from '../../../theme/colors';
import type {ShownVisit} from '../shownVisit';
import {VisitFigures} from './VisitFigures';

const APPEARANCE_BY_KIND: Record<VisitKind, {label: string; icon: IconName; tone: Tone}> = {
  service: {label: 'Service visit', icon: 'checkmark', tone: 'success'},
  leveling: {label: 'Product leveling', icon: 'options-outline', tone: 'accent'},
  skipped: {label: 'Skipped stop', icon: 'play-skip-forward', tone: 'warning'},
};

function Remark({label, text}: {label: string; text?: string | null}): ReactElement | null {
  if (!text) {
    return null;
  }
  return (
    <>
      <Divider />
      <Column gap="xxs">
        <AppText variant="label" color="textMuted">
          {label}
        </AppText>
        <AppText selectable>{text}</AppText>
      </Column>
    </>
  );
}

interface VisitCardProps {
  visit: ShownVisit;
  /** Only a visit that was made on this phone has one. */
  syncState: SyncState | undefined;
}

export function VisitCard({visit, syncState}: VisitCardProps): ReactElement {
  const {label, icon, tone} = APPEARANCE_BY_KIND[visit.kind];
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} tone={visit.isVoided ? 'neutral' : tone} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="secondary" color="textMuted">
            {visit.driverName ?? 'Former member'}
          </AppText>
        </Column>
        {visit.isVoided ? (
          <Badge label="Voided" tone="danger" icon="ban" />
        ) : (
          syncState && <SyncBadge syncState={syncState} />
        )}
      </Row>
      {visit.kind === 'service' && (
        <>
          <Divider />
          <VisitFigures visit={visit} />
        </>
      )}
      <Remark label="Reason" text={visit.skipReason} />
      <Remark label="Note" text={visit.note} />
    </Card>
  );
}

import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {Column, Row} from '../../../components/Stack';
import {SyncBadge} from '../../../components/sync/SyncBadge';
import {VisitKindTile} from '../../../components/visits/VisitKindTile';
import {formatMemberName} from '../../../domain/members';
import type {SyncState} from '../../../features/localEntries/entryTypes';
import type {VisitKind} from '../../../services/generatedApi';
import type {ShownVisit} from '../shownVisit';
import {VisitFigures} from './VisitFigures';

const TITLE_BY_KIND: Record<VisitKind, string> = {
  service: 'Service visit',
  leveling: 'Product leveling',
  skipped: 'Skipped stop',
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
  return (
    <Card>
      <Row gap="md">
        <VisitKindTile kind={visit.kind} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{TITLE_BY_KIND[visit.kind]}</AppText>
          <AppText variant="secondary" color="textMuted">
            {formatMemberName(visit.driverName)}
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

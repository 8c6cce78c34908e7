import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Section} from '../../../components/Section';
import {Column, Row} from '../../../components/Stack';
import {useMembership} from '../../../hooks/useMembership';
import type {Correction, CorrectionKind} from '../../../services/generatedApi';
import {formatTimestamp} from '../../../utils/formatDates';
import {formatMoney} from '../../../utils/formatNumbers';

const ICON_BY_KIND: Record<CorrectionKind, IconName> = {
  line: 'pencil',
  price: 'pricetag-outline',
  void: 'ban',
};

function describeCorrection(correction: Correction, currency: string): string {
  const {kind, originalPrice, price} = correction;
  if (kind === 'void') {
    return 'Voided the visit';
  }
  if (originalPrice && price) {
    return `${correction.productName}: price ${formatMoney(originalPrice, currency)} → ${formatMoney(price, currency)}`;
  }
  const changes = [
    {name: 'count', original: correction.originalCounted, value: correction.counted},
    {name: 'removed', original: correction.originalRemoved, value: correction.removed},
    {name: 'filled', original: correction.originalFilled, value: correction.filled},
  ]
    .filter(({original, value}) => original !== value)
    .map(({name, original, value}) => `${name} ${original} → ${value}`);
  return `${correction.slotCode}: ${changes.join(', ')}`;
}

/** What was changed, from what, by whom and when. */
export function CorrectionHistory({
  corrections,
}: {
  corrections: readonly Correction[];
}): ReactElement | null {
  const {currency, timeZone} = useMembership().organization;
  if (corrections.length === 0) {
    return null;
  }
  return (
    <Section title="Corrections">
      <Card>
        {corrections.map(correction => (
          <Row key={correction.id} gap="md">
            <IconTile icon={ICON_BY_KIND[correction.kind]} />
            <Column isFlexible>
              <AppText variant="bodyStrong">{describeCorrection(correction, currency)}</AppText>
              <AppText variant="secondary" color="textMuted">
                {correction.correctedByName ?? 'Former member'} ·{' '}
                {formatTimestamp(correction.createdAt, 'dayWithYearAndTime', timeZone)}
              </AppText>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}

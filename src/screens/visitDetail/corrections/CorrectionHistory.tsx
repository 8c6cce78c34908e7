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

function getSubject({kind, slotCode, productName}: Correction): string | null {
  return {line: `Slot ${slotCode}`, price: productName, void: 'Voided the visit'}[kind];
}

function listChanges(correction: Correction, currency: string): string[] {
  const formatPrice = (price: string | null): string | null =>
    price && formatMoney(price, currency);
  return [
    ['Counted', correction.originalCounted, correction.counted],
    ['Removed', correction.originalRemoved, correction.removed],
    ['Filled', correction.originalFilled, correction.filled],
    ['Price', formatPrice(correction.originalPrice), formatPrice(correction.price)],
  ]
    .filter(([, original, value]) => original !== value)
    .map(([label, original, value]) => `${label} ${original} → ${value}`);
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
              <AppText variant="bodyStrong">{getSubject(correction)}</AppText>
              {listChanges(correction, currency).map(change => (
                <AppText key={change}>{change}</AppText>
              ))}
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

import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ListGroup} from '../../../components/ListGroup';
import {Section} from '../../../components/Section';
import {Column, Row} from '../../../components/Stack';
import {formatMemberName} from '../../../domain/members';
import {useMembership} from '../../../hooks/useMembership';
import type {Correction, CorrectionKind} from '../../../services/generatedApi';
import {spacing} from '../../../theme/metrics';
import {formatTimestamp} from '../../../utils/formatDates';
import {formatMoney} from '../../../utils/formatNumbers';

const ICON_BY_KIND: Record<CorrectionKind, IconName> = {
  line: 'pencil',
  price: 'pricetag-outline',
  cash: 'cash-outline',
  void: 'ban',
};

function getSubject({kind, slotCode, productName}: Correction): string | null {
  return {
    line: `Slot ${slotCode}`,
    price: productName,
    cash: 'Cash collected',
    void: 'Voided the visit',
  }[kind];
}

function listChanges(correction: Correction, currency: string): string[] {
  const formatAmount = (amount: string | null): string =>
    amount === null ? 'none' : formatMoney(amount, currency);
  return [
    ['Counted', correction.originalCounted, correction.counted],
    ['Removed', correction.originalRemoved, correction.removed],
    ['Filled', correction.originalFilled, correction.filled],
    ['Price', formatAmount(correction.originalPrice), formatAmount(correction.price)],
    [
      'Amount',
      formatAmount(correction.originalCashCollected),
      formatAmount(correction.cashCollected),
    ],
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
      <ListGroup>
        {corrections.map(correction => (
          <Row key={correction.id} gap="md" style={styles.row}>
            <IconTile icon={ICON_BY_KIND[correction.kind]} />
            <Column isFlexible>
              <AppText variant="bodyStrong">{getSubject(correction)}</AppText>
              {listChanges(correction, currency).map(change => (
                <AppText key={change}>{change}</AppText>
              ))}
              {correction.isPending && (
                <AppText variant="secondary" color="warning">
                  Sales are still being updated. This can take a few minutes.
                </AppText>
              )}
              <AppText variant="secondary" color="textMuted">
                {formatMemberName(correction.correctedByName)} ·{' '}
                {formatTimestamp(correction.createdAt, 'dayWithYearAndTime', timeZone)}
              </AppText>
            </Column>
          </Row>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start', paddingVertical: spacing.md},
});

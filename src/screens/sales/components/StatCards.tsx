import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {Row} from '../../../components/Stack';
import {getChangePct} from '../../../domain/salesChart';
import {useMembership} from '../../../hooks/useMembership';
import type {SalesSummary} from '../../../services/generatedApi';
import {MAX_FONT_SCALE, typography} from '../../../theme/typography';
import {formatInteger, formatMoney} from '../../../utils/formatNumbers';
import {StatCard} from './StatCard';

// What the gutter, the gap and a card's padding take from half of the screen's width.
const HALF_WIDTH_INSET = 52;
const CHARACTER_WIDTH_EM = 0.61;
const MAX_FONT_SIZE = typography.figureLarge.fontSize;
const MIN_FONT_SIZE = typography.figure.fontSize;

/** Revenue and units side by side, or one above the other where an amount would not fit. */
export function StatCards({summary}: {summary: SalesSummary}): ReactElement {
  const {currency} = useMembership().organization;
  const {width, fontScale} = useWindowDimensions();
  const revenue = formatMoney(summary.revenue, currency);
  const unitsSold = formatInteger(summary.unitsSold);

  const widthEm = Math.max(revenue.length, unitsSold.length) * CHARACTER_WIDTH_EM;
  const fittingFontSize =
    (width / 2 - HALF_WIDTH_INSET) / (widthEm * Math.min(fontScale, MAX_FONT_SCALE));
  const isFullWidth = fittingFontSize < MIN_FONT_SIZE;
  const sharedProps = {
    isFullWidth,
    fontSize: isFullWidth ? MAX_FONT_SIZE : Math.min(Math.floor(fittingFontSize), MAX_FONT_SIZE),
    dayCount: summary.dailyTotals.length,
  };

  return (
    <Row gap="md" isWrapping style={styles.cards}>
      <StatCard
        label="Revenue"
        icon="trending-up"
        tone="success"
        value={revenue}
        changePct={getChangePct(Number(summary.revenue), Number(summary.previousPeriod.revenue))}
        {...sharedProps}
      />
      <StatCard
        label="Units sold"
        icon="cube-outline"
        tone="accent"
        value={unitsSold}
        changePct={getChangePct(summary.unitsSold, summary.previousPeriod.unitsSold)}
        {...sharedProps}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  cards: {alignItems: 'stretch'},
});

import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/Stack';
import type {LocalDate} from '../../../domain/dates';
import type {Period} from '../../../domain/periods';
import {type BarUnit, buildSalesBars, getBarUnit} from '../../../domain/salesChart';
import {useDevice} from '../../../hooks/useDevice';
import {useMembership} from '../../../hooks/useMembership';
import {useToday} from '../../../hooks/useToday';
import type {DailySales} from '../../../services/generatedApi';
import {formatLocalDate} from '../../../utils/formatDates';
import {formatInteger, formatMoney} from '../../../utils/formatNumbers';
import {formatPeriod} from '../../../utils/formatPeriod';
import {BarChart} from './BarChart';
import {formatAxisMoney} from './formatAxisMoney';

const DAYS_PER_WEEK = 7;
const TITLE_BY_UNIT: Record<BarUnit, string> = {
  day: 'Daily revenue',
  week: 'Weekly revenue',
  month: 'Monthly revenue',
};

function formatBarLabel(date: LocalDate, unit: BarUnit, dayCount: number): string {
  if (unit === 'month') {
    return formatLocalDate(date, 'month');
  }
  return formatLocalDate(date, dayCount <= DAYS_PER_WEEK ? 'weekday' : 'day');
}

interface RevenueChartProps {
  days: readonly DailySales[];
  /** Called with the week or month whose days the user wants to see. */
  onZoom: (period: Period) => void;
}

export function RevenueChart({days, onZoom}: RevenueChartProps): ReactElement | null {
  const {currency} = useMembership().organization;
  const {haptics} = useDevice();
  const today = useToday();
  const [touchedDate, setTouchedDate] = useState<LocalDate>();
  const unit = getBarUnit(days.length);
  const bars = useMemo(() => buildSalesBars(days, unit), [days, unit]);
  const labels = useMemo(
    () => bars.map(bar => formatBarLabel(bar.period.from, unit, days.length)),
    [bars, days, unit],
  );

  const values = bars.map(bar => Number(bar.revenue));
  const touchedIndex = bars.findIndex(bar => bar.period.from === touchedDate);
  const selectedIndex = touchedIndex >= 0 ? touchedIndex : values.lastIndexOf(Math.max(...values));
  const selectedBar = bars[selectedIndex];
  if (!selectedBar) {
    return null;
  }
  const period = formatPeriod(selectedBar.period, today);
  const revenue = formatMoney(selectedBar.revenue, currency);
  const unitsSold = `${formatInteger(selectedBar.unitsSold)} sold`;

  function selectBar(index: number): void {
    haptics.playFeedback('tick');
    setTouchedDate(bars[index]?.period.from);
  }

  return (
    <Card>
      <Column gap="xxs">
        <Row isWrapping style={styles.caption}>
          <AppText role="heading" variant="bodyStrong">
            {TITLE_BY_UNIT[unit]}
          </AppText>
          <AppText variant="bodyStrong">{revenue}</AppText>
        </Row>
        <Row isWrapping style={styles.caption}>
          <AppText variant="secondary" color="textMuted">
            {period}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {unitsSold}
          </AppText>
        </Row>
      </Column>
      <BarChart
        title={TITLE_BY_UNIT[unit]}
        values={values}
        labels={labels}
        formatTick={(value, axisMax) => formatAxisMoney(value, axisMax, currency)}
        selectedIndex={selectedIndex}
        selectedText={`${period}: ${revenue}, ${unitsSold}`}
        onSelect={selectBar}
      />
      {unit !== 'day' && (
        <Button
          label={`Show this ${unit} by day`}
          icon="search-outline"
          variant="secondary"
          isCompact
          onPress={() => onZoom(selectedBar.period)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  caption: {justifyContent: 'space-between', rowGap: 0},
});

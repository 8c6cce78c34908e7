import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ListGroup} from '../../../components/ListGroup';
import {Column, Row} from '../../../components/Stack';
import {useMembership} from '../../../hooks/useMembership';
import type {SalesSummary} from '../../../services/generatedApi';
import type {Tone} from '../../../theme/colors';
import {spacing} from '../../../theme/metrics';
import {formatCount, formatInteger, formatMoney} from '../../../utils/formatNumbers';

interface Figure {
  label: string;
  icon: IconName;
  tone: Tone;
  value: string;
  detail: string;
}

function describeProfit(summary: SalesSummary, currency: string): Figure | null {
  const {grossProfit, grossMarginPct, uncostedRevenue} = summary;
  if (grossProfit === null) {
    return null;
  }
  const margin =
    grossMarginPct === null ? 'Revenue minus cost' : `${formatInteger(grossMarginPct)}% margin`;
  return {
    label: 'Gross profit',
    icon: 'pie-chart-outline',
    tone: Number(grossProfit) < 0 ? 'danger' : 'success',
    value: formatMoney(grossProfit, currency),
    detail:
      Number(uncostedRevenue) > 0
        ? `${margin}. Leaves out ${formatMoney(uncostedRevenue, currency)} of revenue with no cost.`
        : margin,
  };
}

function describeCash({cashCollected, revenue}: SalesSummary, currency: string): Figure | null {
  if (cashCollected === null) {
    return null;
  }
  return {
    label: 'Cash collected',
    icon: 'cash-outline',
    tone: 'accent',
    value: formatMoney(cashCollected, currency),
    detail: `Against ${formatMoney(revenue, currency)} of revenue`,
  };
}

function describeWaste({wasteUnits, wasteCost}: SalesSummary, currency: string): Figure | null {
  if (wasteUnits === 0) {
    return null;
  }
  return {
    label: 'Waste',
    icon: 'trash-outline',
    tone: 'warning',
    value: formatCount(wasteUnits, 'unit'),
    detail:
      Number(wasteCost) > 0
        ? `Expired or damaged, costing ${formatMoney(wasteCost, currency)}`
        : 'Expired or damaged',
  };
}

/** Profit, cash and waste, each only if the period has data for it. */
export function OptionalFigures({summary}: {summary: SalesSummary}): ReactElement | null {
  const {currency} = useMembership().organization;
  const figures = [describeProfit, describeCash, describeWaste].flatMap(
    describeFigure => describeFigure(summary, currency) ?? [],
  );
  if (figures.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {figures.map(({label, icon, tone, value, detail}) => (
        <Row key={label} gap="md" style={styles.row}>
          <IconTile icon={icon} tone={tone} />
          <Column isFlexible>
            <Row
              accessible
              role="group"
              aria-label={`${label}: ${value}`}
              isWrapping
              style={styles.heading}>
              <AppText variant="bodyStrong">{label}</AppText>
              <AppText variant="figure">{value}</AppText>
            </Row>
            <AppText variant="secondary" color="textMuted">
              {detail}
            </AppText>
          </Column>
        </Row>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.md},
  heading: {justifyContent: 'space-between', rowGap: 0},
});

import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Column, Row} from '../../../components/Stack';
import {useMembership} from '../../../hooks/useMembership';
import {formatInteger, formatMoney} from '../../../utils/formatNumbers';
import type {ShownVisit} from '../shownVisit';

interface FigureProps {
  label: string;
  /** A number of units, or an amount as a decimal string. */
  value: number | string | null | undefined;
}

function Figure({label, value}: FigureProps): ReactElement | null {
  const {currency} = useMembership().organization;
  if (value === null || value === undefined) {
    return null;
  }
  const text = typeof value === 'number' ? formatInteger(value) : formatMoney(value, currency);
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${text}`}
      gap="xxs"
      style={styles.figure}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <AppText variant="figure">{text}</AppText>
    </Column>
  );
}

export function VisitFigures({visit}: {visit: ShownVisit}): ReactElement {
  return (
    <Row gap="md" isWrapping>
      {!visit.isVoided && (
        <>
          <Figure label="Sold" value={visit.unitsSold} />
          <Figure label="Revenue" value={visit.revenue} />
        </>
      )}
      <Figure label="Filled" value={visit.unitsFilled} />
      <Figure label="Cash" value={visit.cashCollected} />
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: {flexGrow: 1},
});

import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {ProgressBar} from '../../../components/ProgressBar';
import {Row} from '../../../components/Stack';
import {Touchable} from '../../../components/Touchable';
import {useMembership} from '../../../hooks/useMembership';
import {useAppNavigation} from '../../../navigation/rootStack';
import type {MachineSales, ProductSales} from '../../../services/generatedApi';
import {spacing} from '../../../theme/metrics';
import {fonts} from '../../../theme/typography';
import {formatInteger, formatMoney} from '../../../utils/formatNumbers';
import type {SalesSelection} from '../salesSelection';

export type RankedSales = ProductSales | MachineSales;

export function getRecordId(sales: RankedSales): string {
  return 'productId' in sales ? sales.productId : sales.machineId;
}

function formatFootnote(sales: RankedSales, currency: string): string | null {
  if ('productId' in sales) {
    return sales.wasteUnits > 0 ? `${formatInteger(sales.wasteUnits)} wasted` : null;
  }
  return sales.cashCollected && `${formatMoney(sales.cashCollected, currency)} cash collected`;
}

interface RankingRowProps {
  sales: RankedSales;
  /** The first row of the ranking, whose bar has the full width. */
  topSales: RankedSales | undefined;
  selection: SalesSelection;
}

export function RankingRow({sales, topSales = sales, selection}: RankingRowProps): ReactElement {
  const navigation = useAppNavigation();
  const {currency} = useMembership().organization;
  const footnote = formatFootnote(sales, currency);

  function openRecord(): void {
    if ('productId' in sales) {
      const product = {id: sales.productId, name: sales.name};
      navigation.navigate('ProductSales', {product, selection});
    } else {
      navigation.navigate('MachineDetail', {machineId: sales.machineId});
    }
  }

  return (
    <Touchable onPress={openRecord} style={styles.row}>
      <Row isWrapping style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={3} style={styles.name}>
          {sales.name}
        </AppText>
        <Row gap="md" isWrapping style={styles.figures}>
          <AppText variant="secondary" color="textMuted">
            {formatInteger(sales.unitsSold)} sold
          </AppText>
          <AppText variant="bodyStrong" style={styles.revenue}>
            {formatMoney(sales.revenue, currency)}
          </AppText>
        </Row>
      </Row>
      <ProgressBar value={Number(sales.revenue)} total={Number(topSales.revenue)} />
      {footnote ? (
        <AppText variant="secondary" color="textMuted" align="right">
          {footnote}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {gap: 6, paddingVertical: spacing.md},
  texts: {justifyContent: 'flex-end', rowGap: spacing.xxs},
  // Figures that would leave the name less than this basis move to a line of their own.
  name: {flexBasis: 104, flexGrow: 1, fontFamily: fonts.semiBold},
  figures: {flexShrink: 1, justifyContent: 'flex-end', rowGap: 0},
  revenue: {fontFamily: fonts.extraBold, fontVariant: ['tabular-nums']},
});

import type {ReactElement} from 'react';

import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {useAppNavigation} from '../../../navigation/rootStack';
import type {SalesSummary} from '../../../services/generatedApi';
import {RevenueChart} from '../chart/RevenueChart';
import type {SalesSelection} from '../salesSelection';
import {NoSalesState} from './NoSalesState';
import {OptionalFigures} from './OptionalFigures';
import {RankingCard} from './RankingCard';
import {StatCards} from './StatCards';

interface SalesReportProps {
  summary: SalesSummary;
  selection: SalesSelection;
  onChange: (changes: Partial<SalesSelection>) => void;
}

export function SalesReport({summary, selection, onChange}: SalesReportProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      {summary.isRepricing && (
        <Notice
          tone="warning"
          message="A corrected price is still being applied. Figures and exports will be final in a few minutes."
        />
      )}
      {summary.unitsSold > 0 ? (
        <>
          <StatCards summary={summary} />
          <RevenueChart days={summary.dailyTotals} onZoom={period => onChange({period})} />
        </>
      ) : (
        <NoSalesState>
          {selection.period === 'last7Days' && (
            <Button
              label="Show 30 days"
              variant="secondary"
              onPress={() => onChange({period: 'last30Days'})}
            />
          )}
          {(selection.route ?? selection.machine) && (
            <Button
              label="Clear filters"
              variant="secondary"
              onPress={() => onChange({route: undefined, machine: undefined})}
            />
          )}
        </NoSalesState>
      )}
      <OptionalFigures summary={summary} />
      {!selection.product && (
        <RankingCard
          subject="products"
          rows={summary.products}
          selection={selection}
          onSeeAll={() => navigation.navigate('ProductRanking', {selection})}
        />
      )}
      <RankingCard
        subject="machines"
        rows={summary.machines}
        selection={selection}
        onSeeAll={() => navigation.navigate('MachineRanking', {selection})}
      />
    </>
  );
}

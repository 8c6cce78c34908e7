import {type ReactElement, type ReactNode, useState} from 'react';

import {ErrorState} from '../../../components/ErrorState';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {ScrollBody} from '../../../components/ScrollBody';
import {useToday} from '../../../hooks/useToday';
import {useGetSalesQuery} from '../../../services/generatedApi';
import {formatPeriod} from '../../../utils/formatPeriod';
import {PeriodControl} from '../period/PeriodControl';
import {type SalesSelection, useSalesArgs} from '../salesSelection';
import {FilterBar} from './FilterBar';
import {NoVisitsState} from './NoVisitsState';
import {SalesReport} from './SalesReport';
import {SalesSkeleton} from './SalesSkeleton';

interface SalesDashboardProps {
  title: string;
  initialSelection: SalesSelection;
  actions?: ReactNode;
}

/** The Sales screen of the organization, or of the product in `initialSelection`. */
export function SalesDashboard({
  title,
  initialSelection,
  actions,
}: SalesDashboardProps): ReactElement {
  const [selection, setSelection] = useState(initialSelection);
  const args = useSalesArgs(selection);
  const today = useToday();
  const query = useGetSalesQuery(args);
  const hasFailed = query.isError && !query.isFetching;

  function updateSelection(changes: Partial<SalesSelection>): void {
    setSelection({...selection, ...changes});
  }

  function renderReport(): ReactElement {
    if (!query.currentData) {
      return hasFailed ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <SalesSkeleton />
      );
    }
    return (
      <>
        {hasFailed && (
          <Notice
            tone="warning"
            message="Couldn’t refresh. These figures may be out of date."
            action={{label: 'Retry', onPress: query.refetch}}
          />
        )}
        <SalesReport summary={query.currentData} selection={selection} onChange={updateSelection} />
      </>
    );
  }

  return (
    <Screen
      title={title}
      subtitle={formatPeriod(args, today)}
      actions={actions}
      headerContent={
        <PeriodControl value={selection.period} onChange={period => updateSelection({period})} />
      }>
      <ScrollBody onRefresh={query.refetch}>
        {query.data?.hasVisits === false ? (
          <NoVisitsState />
        ) : (
          <>
            <FilterBar selection={selection} onChange={updateSelection} />
            {renderReport()}
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {ListGroup} from '../../../components/ListGroup';
import {PagedList} from '../../../components/PagedList';
import {Screen} from '../../../components/Screen';
import type {PagedQuery} from '../../../hooks/usePagedQuery';
import {useToday} from '../../../hooks/useToday';
import {formatPeriod} from '../../../utils/formatPeriod';
import {type SalesSelection, useSalesArgs} from '../salesSelection';
import {NoSalesState} from './NoSalesState';
import {getRecordId, type RankedSales, RankingRow} from './RankingRow';

interface FullRankingProps {
  title: string;
  selection: SalesSelection;
  query: PagedQuery<RankedSales>;
}

export function FullRanking({title, selection, query}: FullRankingProps): ReactElement {
  const subtitle = formatPeriod(useSalesArgs(selection), useToday());
  const filterNames = [selection.product, selection.route, selection.machine].flatMap(
    record => record?.name ?? [],
  );
  return (
    <Screen title={title} subtitle={subtitle}>
      <PagedList
        query={query}
        getKey={getRecordId}
        header={
          <AppText variant="secondary" color="textMuted">
            {[...filterNames, 'Highest revenue first'].join(' · ')}
          </AppText>
        }
        renderItem={sales => (
          <ListGroup>
            <RankingRow sales={sales} topSales={query.items[0]} selection={selection} />
          </ListGroup>
        )}
        emptyState={<NoSalesState />}
      />
    </Screen>
  );
}

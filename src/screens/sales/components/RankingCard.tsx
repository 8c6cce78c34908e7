import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {ListGroup} from '../../../components/ListGroup';
import {Column, Row} from '../../../components/Stack';
import {TextButton} from '../../../components/TextButton';
import type {SalesSelection} from '../salesSelection';
import {getRecordId, type RankedSales, RankingRow} from './RankingRow';

interface RankingCardProps {
  subject: 'products' | 'machines';
  rows: readonly RankedSales[];
  selection: SalesSelection;
  onSeeAll: () => void;
}

export function RankingCard({
  subject,
  rows,
  selection,
  onSeeAll,
}: RankingCardProps): ReactElement | null {
  if (rows.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      <Row>
        <Column isFlexible>
          <AppText role="heading" variant="bodyStrong">
            Top {subject}
          </AppText>
        </Column>
        <TextButton label="See all" accessibilityLabel={`See all ${subject}`} onPress={onSeeAll} />
      </Row>
      {rows.map(sales => (
        <RankingRow
          key={getRecordId(sales)}
          sales={sales}
          topSales={rows[0]}
          selection={selection}
        />
      ))}
    </ListGroup>
  );
}

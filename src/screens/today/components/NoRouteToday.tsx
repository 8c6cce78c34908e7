import type {ReactElement} from 'react';

import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {ScrollBody} from '../../../components/ScrollBody';
import {Section} from '../../../components/Section';
import {SyncButton} from '../../../components/sync/SyncButton';
import type {RouteDay} from '../../../domain/routeDays';
import {useAppDispatch} from '../../../hooks/useStore';
import {syncNow} from '../../../sync/syncNow';
import {formatWeekdays} from '../../../utils/formatWeekdays';

interface NoRouteTodayProps {
  days: readonly RouteDay[];
  onSelect: (routeId: string) => void;
}

export function NoRouteToday({days, onSelect}: NoRouteTodayProps): ReactElement {
  const dispatch = useAppDispatch();
  const hasRoutes = days.length > 0;
  return (
    <ScrollBody onRefresh={() => dispatch(syncNow())}>
      <EmptyState
        icon="cafe-outline"
        title="No route today"
        message={
          hasRoutes
            ? 'Nothing is scheduled for you today. You can still drive any of your routes.'
            : 'When a manager gives you a route, its stops appear here.'
        }>
        {!hasRoutes && <SyncButton label="Check again" icon="refresh" variant="secondary" />}
      </EmptyState>
      {hasRoutes && (
        <Section title="Your routes">
          <ListGroup>
            {days.map(({route}) => (
              <ListRow
                key={route.id}
                title={route.name}
                subtitle={formatWeekdays(route.weekdays)}
                leading={<IconTile icon="map-outline" />}
                onPress={() => onSelect(route.id)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </ScrollBody>
  );
}

import type {ReactElement} from 'react';

import {OptionRow} from '../../../components/OptionRow';
import {Sheet} from '../../../components/Sheet';
import {Column} from '../../../components/Stack';
import {type RouteDay, type RoutePhase, sortByPrecedence} from '../../../domain/routeDays';
import {formatWeekdays} from '../../../utils/formatWeekdays';

const LABEL_BY_PHASE: Record<RoutePhase, string> = {
  started: 'On the road',
  drafted: 'Kit in progress',
  scheduled: 'Today',
  finished: 'Finished',
  unscheduled: 'Not today',
};

interface RouteChoiceSheetProps {
  days: readonly RouteDay[];
  selectedRouteId: string;
  onSelect: (routeId: string) => void;
  onClose: () => void;
}

export function RouteChoiceSheet({
  days,
  selectedRouteId,
  onSelect,
  onClose,
}: RouteChoiceSheetProps): ReactElement {
  return (
    <Sheet title="Your routes" onClose={onClose}>
      <Column role="radiogroup">
        {sortByPrecedence(days).map(({route, phase}) => (
          <OptionRow
            key={route.id}
            title={route.name}
            subtitle={`${LABEL_BY_PHASE[phase]} · ${formatWeekdays(route.weekdays)}`}
            isSelected={route.id === selectedRouteId}
            onPress={() => onSelect(route.id)}
          />
        ))}
      </Column>
    </Sheet>
  );
}

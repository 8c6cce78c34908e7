import type {ReactElement} from 'react';

import {sortByPrecedence} from '../../domain/routeDays';
import {selectRouteDays, selectStopMachineIds} from '../../features/kits/kitSelectors';
import {addStop} from '../../features/kits/kitThunks';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {useToday} from '../../hooks/useToday';
import {Button} from '../Button';
import {Notice} from '../Notice';

/** Renders nothing unless the machine is on one of the member's own routes. */
export function AddToTodayButton({machineId}: {machineId: string}): ReactElement | null {
  const dispatch = useAppDispatch();
  const today = useToday();
  const days = useAppSelector(state => selectRouteDays(state, today));
  const day = sortByPrecedence(days).find(({route}) => route.machineIds.includes(machineId));
  const isListed = useAppSelector(
    state =>
      day !== undefined &&
      day.phase !== 'unscheduled' &&
      selectStopMachineIds(state, day, today).has(machineId),
  );

  if (!day) {
    return null;
  }
  if (isListed) {
    return <Notice tone="success" message={`On today’s list for ${day.route.name}.`} />;
  }
  return (
    <Button
      label="Add to today"
      icon="add"
      variant="secondary"
      isCompact
      onPress={() => dispatch(addStop({routeId: day.route.id, today}, machineId))}
    />
  );
}

import {type ReactElement, useCallback, useMemo, useState} from 'react';

import {HeaderProgress} from '../../../components/HeaderProgress';
import {TotalBar} from '../../../components/TotalBar';
import {getKitTotals, type LineEdit, markPicked} from '../../../domain/kitLines';
import {getPendingStops, type NumberedStop} from '../../../domain/kitStops';
import {selectKitPlan} from '../../../features/kits/kitSelectors';
import {editKitLines, lockKit} from '../../../features/kits/kitThunks';
import {selectWarehouses} from '../../../features/snapshot/snapshotSelectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {useToday} from '../../../hooks/useToday';
import {useAppNavigation} from '../../../navigation/rootStack';
import type {Kit, Warehouse} from '../../../services/generatedApi';
import {formatCount, formatInteger} from '../../../utils/formatNumbers';
import {KitFrame} from './KitFrame';
import {PickList} from './PickList';
import {UnpickedLinesSheet} from './UnpickedLinesSheet';

function getSubtitle(routeName: string, stops: NumberedStop[], warehouses: Warehouse[]): string {
  const warehouseIds = new Set(stops.map(stop => stop.machine.warehouseId));
  const names = warehouses.filter(({id}) => warehouseIds.has(id)).map(({name}) => name);
  return names.length > 0 ? `${routeName} · load at ${names.join(', ')}` : routeName;
}

export function DraftKit({kit, routeName}: {kit: Kit; routeName: string}): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const today = useToday();
  const warehouses = useAppSelector(selectWarehouses);
  const plan = useAppSelector(state => selectKitPlan(state, kit.routeId, today, kit));
  const [isConfirming, setIsConfirming] = useState(false);

  const stops = getPendingStops(plan.contents, plan.serviceList);
  const {unitCount, productCount, pickedCount} = getKitTotals(plan.contents.lines);
  const unpickedCount = productCount - pickedCount;
  // A driver who ticks nothing loads without the checkboxes, and is not asked about each line.
  const isPartlyPicked = pickedCount > 0 && unpickedCount > 0;

  const target = useMemo(
    () => ({kitId: kit.id, routeId: kit.routeId, today}),
    [kit.id, kit.routeId, today],
  );
  const editLines = useCallback(
    (edit: LineEdit) => dispatch(editKitLines(target, edit)),
    [dispatch, target],
  );

  function startRoute(lastEdit: LineEdit): void {
    const [firstStop] = dispatch(lockKit(target, lastEdit)).stops;
    if (firstStop) {
      navigation.replace('Stop', {machineId: firstStop.machineId, kitId: kit.id});
    }
  }

  return (
    <KitFrame
      subtitle={getSubtitle(routeName, stops, warehouses)}
      progress={
        <HeaderProgress
          label={`${pickedCount} of ${productCount} picked`}
          detail={formatCount(unitCount, 'unit')}
          value={pickedCount}
          total={productCount}
        />
      }
      productList={<PickList plan={plan} onEditLines={editLines} />}
      pendingStops={stops}>
      <TotalBar
        title={unpickedCount > 0 ? `${formatInteger(unpickedCount)} left` : 'Ready'}
        subtitle={unpickedCount > 0 ? 'to pick' : formatCount(stops.length, 'stop')}
        action={{
          label: 'Start route',
          isDisabled: stops.length === 0,
          onPress: () => (isPartlyPicked ? setIsConfirming(true) : startRoute(markPicked)),
        }}
      />
      {isConfirming && (
        <UnpickedLinesSheet
          unpickedCount={unpickedCount}
          onStart={startRoute}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </KitFrame>
  );
}

import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {EmptyState} from '../../../components/EmptyState';
import {HeaderProgress} from '../../../components/HeaderProgress';
import {List} from '../../../components/List';
import {ListGroupItem} from '../../../components/ListGroupItem';
import {ListRow} from '../../../components/ListRow';
import {getKitTotals, joinProducts} from '../../../domain/kitLines';
import {getPendingStops} from '../../../domain/kitStops';
import {selectRouteMachines} from '../../../features/kits/kitSelectors';
import {useKitProgress} from '../../../features/kits/useKitProgress';
import {selectProducts} from '../../../features/snapshot/snapshotSelectors';
import {useAppSelector} from '../../../hooks/useStore';
import {useToday} from '../../../hooks/useToday';
import type {Kit} from '../../../services/generatedApi';
import {formatCount, formatInteger} from '../../../utils/formatNumbers';
import {sumBy} from '../../../utils/numbers';
import {KitFrame} from './KitFrame';

function RemainingQty({qty}: {qty: number}): ReactElement {
  return qty === 0 ? (
    <Badge label="None left" tone="neutral" />
  ) : (
    <AppText variant="figure">{formatInteger(qty)} left</AppText>
  );
}

/** A kit after Start route: what was loaded and what is left of it. */
export function LockedKit({kit, routeName}: {kit: Kit; routeName: string}): ReactElement {
  const today = useToday();
  const products = useAppSelector(selectProducts);
  const routeMachines = useAppSelector(state => selectRouteMachines(state, kit.routeId, today));
  const {remainingStock} = useKitProgress(kit);

  const remainingByProductId = new Map(remainingStock.map(({product, qty}) => [product.id, qty]));
  const remainingUnitCount = sumBy(remainingStock, ({qty}) => qty);
  const {unitCount} = getKitTotals(kit.lines);
  const rows = joinProducts(kit.lines, products).filter(({line}) => line.qty > 0);

  return (
    <KitFrame
      subtitle={`Locked · ${routeName}`}
      progress={
        <HeaderProgress
          label={`${formatCount(remainingUnitCount, 'unit')} left`}
          detail={`${formatInteger(unitCount)} loaded`}
          value={remainingUnitCount}
          total={unitCount}
        />
      }
      productList={
        <List
          hasRowGaps={false}
          items={rows}
          getKey={({product}) => product.id}
          renderItem={({line, product}, index) => (
            <ListGroupItem index={index} itemCount={rows.length}>
              <ListRow
                title={product.name}
                subtitle={`Loaded ${formatInteger(line.qty)}`}
                trailing={<RemainingQty qty={remainingByProductId.get(product.id) ?? 0} />}
              />
            </ListGroupItem>
          )}
          emptyState={
            <EmptyState
              icon="cube-outline"
              title="Nothing was loaded"
              message="You can still count the machines on this route."
            />
          }
        />
      }
      pendingStops={getPendingStops(kit, routeMachines)}
    />
  );
}

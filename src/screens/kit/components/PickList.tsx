import {type ReactElement, useCallback} from 'react';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';

import {EmptyState} from '../../../components/EmptyState';
import {FloatingSpacer} from '../../../components/FloatingSpacer';
import {List} from '../../../components/List';
import {ListGroupItem} from '../../../components/ListGroupItem';
import {Notice} from '../../../components/Notice';
import {addSpares, getMissingSpareQty, joinProducts, type LineEdit} from '../../../domain/kitLines';
import type {KitPlan} from '../../../domain/kitPlan';
import {selectProducts} from '../../../features/snapshot/snapshotSelectors';
import {useAppSelector} from '../../../hooks/useStore';
import type {KitLine} from '../../../services/generatedApi';
import {formatCount} from '../../../utils/formatNumbers';
import {sumBy} from '../../../utils/numbers';
import {PickRow} from './PickRow';

interface PickListProps {
  plan: KitPlan;
  /** Must be stable, so that a tick renders only its own row. */
  onEditLines: (edit: LineEdit) => void;
}

export function PickList({plan, onEditLines}: PickListProps): ReactElement {
  const products = useAppSelector(selectProducts);
  const {contents, demandByProductId} = plan;
  const missingSpareQty = sumBy(contents.lines, line =>
    getMissingSpareQty(line, demandByProductId),
  );

  const replaceLine = useCallback(
    (editedLine: KitLine) =>
      onEditLines(line => (line.productId === editedLine.productId ? editedLine : line)),
    [onEditLines],
  );

  return (
    <List
      hasRowGaps={false}
      renderScrollComponent={KeyboardAwareScrollView}
      items={joinProducts(contents.lines, products)}
      getKey={({product}) => product.id}
      renderItem={({line, product}, index) => (
        <ListGroupItem index={index} itemCount={contents.lines.length}>
          <PickRow
            line={line}
            product={product}
            lacksHistory={Boolean(demandByProductId.get(product.id)?.spareQty)}
            onChange={replaceLine}
          />
        </ListGroupItem>
      )}
      header={
        missingSpareQty > 0 ? (
          <Notice
            tone="warning"
            message="New slots may need more."
            action={{
              label: `Add ${formatCount(missingSpareQty, 'spare')}`,
              onPress: () => onEditLines(line => addSpares(line, demandByProductId)),
            }}
          />
        ) : undefined
      }
      footer={<FloatingSpacer />}
      emptyState={
        <EmptyState
          icon="cube-outline"
          title="Nothing to load"
          message="These machines should be full. Start the route to count them."
        />
      }
    />
  );
}

import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/Sheet';
import type {SlotStatus} from '../../../domain/stock';
import {selectProductsById} from '../../../features/snapshot/snapshotSelectors';
import {useMembership} from '../../../hooks/useMembership';
import {useAppSelector} from '../../../hooks/useStore';
import {formatTimestamp} from '../../../utils/formatDates';

interface SlotSheetProps {
  status: SlotStatus;
  onClose: () => void;
}

/** The figures behind a slot's estimate. */
export function SlotSheet({status, onClose}: SlotSheetProps): ReactElement {
  const {slot, estimatedLevel} = status;
  const {timeZone} = useMembership().organization;
  const productsById = useAppSelector(selectProductsById);
  const plannedProduct = productsById[slot.plannedProductId ?? ''];
  const figures = [
    {title: 'Estimated now', value: `${estimatedLevel} of ${slot.capacity}`},
    {title: `Level on ${formatTimestamp(slot.levelAt, 'day', timeZone)}`, value: slot.level},
    {
      title: 'Sells per day',
      value: slot.isRateMeasured ? slot.avgDailyUnits.toFixed(1) : 'Not known yet',
    },
    {title: 'Par', value: slot.par},
  ];

  return (
    <Sheet
      title={productsById[slot.productId ?? '']?.name ?? 'No product'}
      subtitle={`Slot ${slot.code}`}
      onClose={onClose}>
      {plannedProduct && (
        <Notice tone="accent" message={`Swap to ${plannedProduct.name} at the next visit.`} />
      )}
      <ListGroup>
        {figures.map(({title, value}) => (
          <ListRow key={title} title={title} trailing={<AppText>{value}</AppText>} />
        ))}
      </ListGroup>
    </Sheet>
  );
}

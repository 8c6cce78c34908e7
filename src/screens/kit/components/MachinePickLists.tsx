import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Divider} from '../../../components/Divider';
import {EmptyState} from '../../../components/EmptyState';
import {FloatingSpacer} from '../../../components/FloatingSpacer';
import {IconTile} from '../../../components/IconTile';
import {List} from '../../../components/List';
import {Column, Row} from '../../../components/Stack';
import {getProductIdToLoad, getSpareQty} from '../../../domain/kitLines';
import type {NumberedStop} from '../../../domain/kitStops';
import type {SlotStatus} from '../../../domain/stock';
import {selectProductsById} from '../../../features/snapshot/snapshotSelectors';
import {useAppSelector} from '../../../hooks/useStore';
import {formatCount} from '../../../utils/formatNumbers';
import {NoHistoryLabel} from './NoHistoryLabel';

interface SlotPickRowProps {
  slotStatus: SlotStatus;
  productName: string | undefined;
}

function SlotPickRow({slotStatus, productName}: SlotPickRowProps): ReactElement {
  return (
    <Row gap="md">
      <AppText variant="secondaryStrong" color="textMuted" align="center" style={styles.code}>
        {slotStatus.slot.code}
      </AppText>
      <Column isFlexible>
        <AppText numberOfLines={2}>{productName}</AppText>
        {slotStatus.slot.plannedProductId !== null && (
          <AppText variant="secondaryStrong" color="accent">
            Planned swap
          </AppText>
        )}
        {getSpareQty(slotStatus) > 0 && <NoHistoryLabel />}
      </Column>
      <AppText variant="figure">{slotStatus.unitsToFill}</AppText>
    </Row>
  );
}

function MachinePickList({stop}: {stop: NumberedStop}): ReactElement {
  const productsById = useAppSelector(selectProductsById);
  const slots = stop.status.slots.filter(entry => entry.unitsToFill + getSpareQty(entry) > 0);
  return (
    <Card>
      <Row gap="md">
        <IconTile text={String(stop.stopNumber)} />
        <Column isFlexible>
          <AppText role="heading" variant="button" numberOfLines={2}>
            {stop.machine.name}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {formatCount(stop.status.unitsToFill, 'unit')} to fill
          </AppText>
        </Column>
      </Row>
      {slots.length > 0 && <Divider />}
      {slots.map(slotStatus => (
        <SlotPickRow
          key={slotStatus.slot.code}
          slotStatus={slotStatus}
          productName={productsById[getProductIdToLoad(slotStatus.slot) ?? '']?.name}
        />
      ))}
    </Card>
  );
}

/** What each slot needs, for a driver who packs one tote per machine. */
export function MachinePickLists({stops}: {stops: readonly NumberedStop[]}): ReactElement {
  return (
    <List
      items={stops}
      getKey={stop => stop.machine.id}
      renderItem={stop => <MachinePickList stop={stop} />}
      footer={<FloatingSpacer />}
      emptyState={
        <EmptyState icon="flag-outline" title="No stops left" message="Add a stop from Today." />
      }
    />
  );
}

const styles = StyleSheet.create({
  code: {minWidth: 40},
});

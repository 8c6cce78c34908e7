import {type ReactElement, useState} from 'react';
import {StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {SlotGrid} from '../../../components/machines/SlotGrid';
import type {SlotStatus} from '../../../domain/stock';
import {SlotLevelTile} from './SlotLevelTile';
import {SlotSheet} from './SlotSheet';

export function SlotLevelGrid({slots}: {slots: SlotStatus[]}): ReactElement {
  const [openSlotId, setOpenSlotId] = useState<string | null>(null);
  const openStatus = slots.find(({slot}) => slot.id === openSlotId);
  const hasParMarker = slots.some(({slot}) => slot.par < slot.capacity);
  return (
    <Card style={styles.card}>
      <SlotGrid
        slots={slots.map(status => ({code: status.slot.code, status}))}
        renderSlot={({status}) => (
          <SlotLevelTile status={status} onPress={() => setOpenSlotId(status.slot.id)} />
        )}
      />
      <AppText variant="caption" color="textMuted" align="center">
        Estimated units left.{hasParMarker && ' Side marks show the par.'}
      </AppText>
      {openStatus && <SlotSheet status={openStatus} onClose={() => setOpenSlotId(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: 10},
});

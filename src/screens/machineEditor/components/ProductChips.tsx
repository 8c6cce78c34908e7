import {type ComponentRef, type ReactElement, useEffect, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {Row} from '../../../components/Stack';
import type {SlotDraft} from '../../../domain/slotDrafts';
import type {Product} from '../../../services/generatedApi';
import {formatInteger} from '../../../utils/formatNumbers';

const MAX_CHIP_COUNT = 60;

interface ProductChipsProps {
  slot: SlotDraft;
  products: readonly Product[];
  onPick: (productId: string | null) => void;
  onCreate: () => void;
}

export function ProductChips({slot, products, onPick, onCreate}: ProductChipsProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const hiddenCount = products.length - MAX_CHIP_COUNT;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({y: 0, animated: false});
  }, [slot.code, slot.productId]);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      style={styles.list}>
      <Row isWrapping>
        {products.slice(0, MAX_CHIP_COUNT).map(({id, name}) => (
          <Chip
            key={id}
            label={name}
            icon={id === slot.productId ? 'checkmark' : undefined}
            isSelected={id === slot.productId}
            onPress={() => onPick(id)}
          />
        ))}
        {hiddenCount > 0 && (
          <AppText variant="secondary" color="textMuted">
            Search to see {formatInteger(hiddenCount)} more
          </AppText>
        )}
        <Chip label="New product" icon="add" onPress={onCreate} />
        {!slot.original?.hasVisits && (
          <Chip label="No product" icon="ban-outline" onPress={() => onPick(null)} />
        )}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Cuts the fourth line of chips, which shows that the list scrolls.
  list: {flexGrow: 0, height: 152},
});

import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {getNewLevel, validateVisitLine} from '../../domain/visitLines';
import {MIN_TOUCH_SIZE, spacing} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {Row} from '../Stack';
import {TextButton} from '../TextButton';
import {Touchable} from '../Touchable';
import {FIGURE_BOX_SIZE, FigureBox} from './FigureBox';
import type {SlotState} from './slotRemarks';

const BOX_GAP = 6;

export type SlotControl = 'count' | 'fill' | 'swap';

interface SlotControlsProps extends SlotState {
  activeControl: SlotControl | null;
  onPress: (control: SlotControl) => void;
}

/** The titles above the boxes of SlotControls. */
export function SlotControlTitles({kind}: Pick<SlotState, 'kind'>): ReactElement {
  const isService = kind === 'service';
  return (
    <Row aria-hidden style={[styles.titles, isService && styles.serviceTitles]}>
      {(isService ? ['Count', 'Fill to'] : ['Count']).map(title => (
        <AppText
          key={title}
          variant="label"
          color="textMuted"
          align="center"
          allowFontScaling={false}
          style={styles.title}>
          {title}
        </AppText>
      ))}
    </Row>
  );
}

export function SlotControls({
  kind,
  slot,
  line,
  isOutOfStock,
  activeControl,
  onPress,
}: SlotControlsProps): ReactElement | null {
  const isService = kind === 'service';
  if (slot.productId === null && !line) {
    return isService ? (
      <Row style={styles.inset}>
        <TextButton
          icon="add"
          label="Load"
          accessibilityLabel={`Load ${slot.code}`}
          onPress={() => onPress('swap')}
        />
      </Row>
    ) : null;
  }

  const invalidField = line && validateVisitLine(line, slot.capacity)?.field;
  const defaultFillLevel = isOutOfStock ? undefined : slot.capacity;
  return (
    <Row style={[styles.controls, !isService && styles.inset]}>
      <FigureBox
        label={`${slot.code} count`}
        value={line?.counted}
        isActive={activeControl === 'count'}
        isInvalid={invalidField === 'counted'}
        onPress={() => onPress('count')}
      />
      {isService && (
        <>
          <FigureBox
            label={`${slot.code} fill to`}
            value={line ? getNewLevel(line) : defaultFillLevel}
            isFilled
            isActive={activeControl === 'fill'}
            isInvalid={invalidField === 'filled'}
            onPress={() => onPress('fill')}
          />
          <Touchable
            aria-label={`Swap ${slot.code}`}
            onPress={() => onPress('swap')}
            style={styles.swap}>
            <Icon name="swap-horizontal-outline" color="accent" />
          </Touchable>
        </>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: {gap: BOX_GAP},
  inset: {marginRight: spacing.md},
  swap: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginLeft: -BOX_GAP,
  },
  titles: {gap: 0, marginRight: spacing.md - BOX_GAP / 2},
  serviceTitles: {marginRight: MIN_TOUCH_SIZE - BOX_GAP / 2},
  title: {width: FIGURE_BOX_SIZE + BOX_GAP, fontSize: 11},
});

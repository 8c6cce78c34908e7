import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {getLevelBeforeFill, validateVisitLine} from '../../domain/visitLines';
import {getProductName} from '../../features/visits/visitMessages';
import {typography} from '../../theme/typography';
import {AppText} from '../AppText';
import {Column} from '../Stack';
import {getSlotRemarks, type SlotState} from './slotRemarks';

interface SlotSummaryProps extends SlotState {
  expected: number;
  /** Shown before the name where there is no room for a column of codes. */
  inlineCode: ReactElement | null;
}

function FillHint({kind, slot, line}: SlotState): ReactElement | null {
  if (kind !== 'service' || !line || validateVisitLine(line, slot.capacity)) {
    return null;
  }
  const isFull = getLevelBeforeFill(line) === slot.capacity;
  const isShort = line.shortage > 0 || (line.filled === 0 && !isFull);
  return (
    <>
      {' · '}
      <AppText variant="bodyStrong" color={isShort ? 'warning' : 'success'}>
        {isFull ? 'full' : `add\u00A0${line.filled}`}
      </AppText>
    </>
  );
}

/** A slot's product, its expected level, the units to add, and its remarks. */
export function SlotSummary({expected, inlineCode, ...state}: SlotSummaryProps): ReactElement {
  const {slot, line, productsById} = state;
  const productId = line?.productId ?? slot.productId;
  return (
    <Column isFlexible>
      <AppText variant="bodyStrong" color={productId ? 'text' : 'textMuted'} numberOfLines={2}>
        {inlineCode && (
          <>
            {inlineCode}
            {'  '}
          </>
        )}
        {getProductName(productsById, productId)}
      </AppText>
      {productId !== null && (
        <AppText variant="secondary" color="textMuted" style={styles.expected}>
          Expected {line?.expected ?? expected}
          <FillHint {...state} />
        </AppText>
      )}
      {getSlotRemarks(state).map(({tone, text}) => (
        <AppText
          key={text}
          role={tone === 'danger' ? 'alert' : undefined}
          variant="badge"
          color={tone}
          numberOfLines={2}>
          {text}
        </AppText>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The height of the fill hint, so that a count does not move the text.
  expected: {lineHeight: typography.bodyStrong.lineHeight},
});

import {memo, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {AppText} from '../../../components/AppText';
import {CheckMark} from '../../../components/CheckMark';
import {Column, Row} from '../../../components/Stack';
import {Stepper} from '../../../components/Stepper';
import {Touchable} from '../../../components/Touchable';
import {MAX_KIT_LINE_QTY} from '../../../domain/kitLines';
import {useDevice} from '../../../hooks/useDevice';
import type {KitLine, Product} from '../../../services/generatedApi';
import {spacing} from '../../../theme/metrics';
import {formatCases} from '../../../utils/formatCases';
import {NoHistoryLabel} from './NoHistoryLabel';

/** The gutters, the checkbox and the stepper. */
const RESERVED_WIDTH = 230;
/** Includes the space that wrapping at word boundaries leaves unused. */
const CHARACTER_WIDTH = 10;
const MAX_INLINE_LINE_COUNT = 2;

interface PickRowProps {
  line: KitLine;
  product: Product;
  lacksHistory: boolean;
  onChange: (line: KitLine) => void;
}

function describeQty({qty, neededQty}: KitLine, {caseSize}: Product): string {
  const shortage = qty < neededQty ? `${neededQty - qty} short` : undefined;
  return [formatCases(qty, caseSize), shortage].filter(Boolean).join(' · ');
}

/** Whether `name` needs the whole width, with the stepper below it. */
function useIsStacked(name: string): boolean {
  const {width, fontScale} = useWindowDimensions();
  const nameWidth = name.length * CHARACTER_WIDTH * fontScale;
  return nameWidth > (width - RESERVED_WIDTH) * MAX_INLINE_LINE_COUNT;
}

export const PickRow = memo(
  ({line, product, lacksHistory, onChange}: PickRowProps): ReactElement => {
    const {haptics} = useDevice();
    const isStacked = useIsStacked(product.name);
    const description = describeQty(line, product);

    function togglePicked(): void {
      haptics.playFeedback('tick');
      onChange({...line, picked: !line.picked});
    }

    return (
      <Row isWrapping style={[styles.row, isStacked && styles.stackedRow]}>
        <Touchable
          role="checkbox"
          aria-checked={line.picked}
          onPress={togglePicked}
          style={[styles.checkbox, isStacked && styles.stackedCheckbox]}>
          <CheckMark isChecked={line.picked} />
          <Column isFlexible>
            <AppText variant="bodyStrong" color={line.picked ? 'textMuted' : 'text'}>
              {product.name}
            </AppText>
            {description ? (
              <AppText variant="secondary" color="textMuted">
                {description}
              </AppText>
            ) : null}
            {lacksHistory && <NoHistoryLabel />}
          </Column>
        </Touchable>
        <Stepper
          // The list recycles rows, and a focused input must not pass to another product.
          key={product.id}
          label={`Units of ${product.name}`}
          value={line.qty}
          max={MAX_KIT_LINE_QTY}
          onChange={qty => onChange({...line, qty})}
        />
      </Row>
    );
  },
);

const styles = StyleSheet.create({
  row: {justifyContent: 'flex-end', rowGap: 0},
  stackedRow: {paddingBottom: spacing.md},
  stackedCheckbox: {flexBasis: '100%', paddingBottom: spacing.xs},
  checkbox: {
    flexGrow: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 68,
    paddingVertical: spacing.md,
  },
});

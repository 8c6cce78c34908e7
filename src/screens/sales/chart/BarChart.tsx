import {type ReactElement, useState} from 'react';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';

import {AppText} from '../../../components/AppText';
import {Row} from '../../../components/Stack';
import {getAxisMax} from '../../../domain/salesChart';
import {typography} from '../../../theme/typography';
import {clampNumber} from '../../../utils/numbers';
import {BarPlot, PLOT_HEIGHT, PLOT_TOP, SVG_HEIGHT} from './BarPlot';

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface BarChartProps {
  title: string;
  values: readonly number[];
  labels: readonly string[];
  formatTick: (value: number, axisMax: number) => string;
  selectedIndex: number;
  /** The selected bar as a screen reader announces it. */
  selectedText: string;
  onSelect: (index: number) => void;
}

/**
 * Touching or sliding anywhere above a bar selects it, because the bars can be narrower than a
 * finger. To a screen reader the chart is a slider that steps through the bars.
 */
export function BarChart({
  title,
  values,
  labels,
  formatTick,
  selectedIndex,
  selectedText,
  onSelect,
}: BarChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const axisMax = getAxisMax(Math.max(...values));

  function selectIndex(index: number): void {
    const nextIndex = clampNumber(index, 0, values.length - 1);
    if (nextIndex !== selectedIndex) {
      onSelect(nextIndex);
    }
  }

  function handleTouch({nativeEvent}: GestureResponderEvent): void {
    selectIndex(Math.floor((nativeEvent.locationX / width) * values.length));
  }

  return (
    <Row style={styles.chart}>
      <View aria-hidden style={styles.ticks}>
        {[axisMax, axisMax / 2, 0].map(tick => (
          <AppText key={tick} variant="caption" color="textMuted" allowFontScaling={false}>
            {formatTick(tick, axisMax)}
          </AppText>
        ))}
      </View>
      <View
        accessible
        role="slider"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={values.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={selectedText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={handleTouch}
        onResponderMove={handleTouch}
        style={styles.plot}>
        {width > 0 && (
          <BarPlot
            width={width}
            fractions={values.map(value => value / axisMax)}
            labels={labels}
            selectedIndex={selectedIndex}
          />
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: {alignItems: 'flex-start'},
  ticks: {
    justifyContent: 'space-between',
    height: PLOT_HEIGHT + typography.caption.lineHeight,
    marginTop: PLOT_TOP - typography.caption.lineHeight / 2,
  },
  // 'box-only' keeps a touch's locationX relative to this view instead of to a bar.
  plot: {flex: 1, height: SVG_HEIGHT, pointerEvents: 'box-only'},
});

import type {ReactElement} from 'react';
import Svg, {Line, Rect, Text} from 'react-native-svg';

import {typography} from '../../../theme/typography';
import {useTheme} from '../../../theme/useTheme';

export const PLOT_TOP = 8;
export const PLOT_HEIGHT = 124;
export const SVG_HEIGHT = PLOT_TOP + PLOT_HEIGHT + 22;

const BASELINE = PLOT_TOP + PLOT_HEIGHT;
const BAR_WIDTH_RATIO = 0.66;
const MAX_BAR_WIDTH = 40;
const MAX_BAR_RADIUS = 7;
// Keeps the smallest sale, and a selected bar without one, visible.
const MIN_BAR_HEIGHT = 2;
const LABEL_CHARACTER_WIDTH = 7;
const LABEL_GAP = 8;

interface BarPlotProps {
  width: number;
  /** The height of each bar, from 0 to 1. */
  fractions: readonly number[];
  labels: readonly string[];
  selectedIndex: number;
}

export function BarPlot({width, fractions, labels, selectedIndex}: BarPlotProps): ReactElement {
  const {colors} = useTheme();
  const columnWidth = width / fractions.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const labelWidth = Math.max(...labels.map(label => label.length)) * LABEL_CHARACTER_WIDTH;
  const labelStep = Math.ceil((labelWidth + LABEL_GAP) / columnWidth);

  function getCenterX(index: number): number {
    return (index + 0.5) * columnWidth;
  }

  function isLabelShown(index: number): boolean {
    const isClipped = getCenterX(index) + labelWidth / 2 > width;
    return index % labelStep === Math.floor(labelStep / 2) && !isClipped;
  }

  function renderBar(fraction: number, index: number): ReactElement | null {
    const isSelected = index === selectedIndex;
    if (fraction === 0 && !isSelected) {
      return null;
    }
    const height = Math.max(fraction * PLOT_HEIGHT, MIN_BAR_HEIGHT);
    return (
      <Rect
        key={index}
        x={getCenterX(index) - barWidth / 2}
        y={BASELINE - height}
        width={barWidth}
        height={height}
        rx={Math.min(barWidth / 3, height / 2, MAX_BAR_RADIUS)}
        fill={colors.chart}
        fillOpacity={isSelected ? 1 : 0.5}
      />
    );
  }

  return (
    <Svg width={width} height={SVG_HEIGHT}>
      {[PLOT_TOP, PLOT_TOP + PLOT_HEIGHT / 2, BASELINE].map(y => (
        <Line
          key={y}
          x1={0}
          x2={width}
          y1={y}
          y2={y}
          stroke={colors.progressTrack}
          strokeDasharray="4 4"
        />
      ))}
      {fractions.map(renderBar)}
      {labels.map(
        (label, index) =>
          isLabelShown(index) && (
            <Text
              key={index}
              x={getCenterX(index)}
              y={SVG_HEIGHT - 4}
              textAnchor="middle"
              fontFamily={typography.caption.fontFamily}
              fontSize={typography.caption.fontSize}
              fill={colors.textMuted}>
              {label}
            </Text>
          ),
      )}
    </Svg>
  );
}

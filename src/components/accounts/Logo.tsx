import type {ReactElement} from 'react';
import Svg, {Circle, G, Rect} from 'react-native-svg';

import {darkColors as colors} from '../../theme/colors';

const VIEW_BOX = {width: 100, height: 150};
const KEYPAD_OFFSETS = [46, 58, 70];
/** The products behind the glass, row by row. Null is an empty slot. */
const PRODUCT_COLORS = [
  [colors.levelEmpty, colors.levelLow, colors.levelHigh],
  [colors.accent, colors.levelEmpty, null],
  [colors.levelHigh, null, colors.levelEmpty],
];

/** Fillrun's vending machine, the same in both colour schemes. */
export function Logo({height}: {height: number}): ReactElement {
  return (
    <Svg
      aria-hidden
      width={(height * VIEW_BOX.width) / VIEW_BOX.height}
      height={height}
      viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
      <Rect {...VIEW_BOX} rx={16} fill={colors.onHeader} />
      <G fill={colors.header}>
        <Rect x={10} y={12} width={62} height={98} rx={8} />
        <Rect x={10} y={120} width={62} height={18} rx={6} />
        <Rect x={79} y={16} width={13} height={18} rx={3} />
        {KEYPAD_OFFSETS.map(offset => (
          <Circle key={offset} cx={85.5} cy={offset} r={3.5} />
        ))}
      </G>
      {PRODUCT_COLORS.flatMap((row, rowIndex) =>
        row.map((color, columnIndex) => (
          <Rect
            key={`${rowIndex}-${columnIndex}`}
            x={17 + columnIndex * 17.5}
            y={21 + rowIndex * 29}
            width={13}
            height={22}
            rx={4}
            fill={color ?? colors.headerControl}
          />
        )),
      )}
    </Svg>
  );
}

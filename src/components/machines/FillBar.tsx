import type {ReactElement} from 'react';

import {getStockState, type StockState} from '../../domain/stock';
import {useMembership} from '../../hooks/useMembership';
import type {ColorName} from '../../theme/colors';
import {ProgressBar} from '../ProgressBar';

export const COLOR_BY_STOCK_STATE: Record<StockState, ColorName> = {
  empty: 'levelEmpty',
  low: 'levelLow',
  stocked: 'levelHigh',
};

/** A machine's fill level, coloured by the organization's restock threshold. */
export function FillBar({fillPct}: {fillPct: number}): ReactElement {
  const {restockThresholdPct} = useMembership().organization;
  const state = getStockState(fillPct, 100, restockThresholdPct);
  return <ProgressBar value={fillPct} total={100} color={COLOR_BY_STOCK_STATE[state]} />;
}

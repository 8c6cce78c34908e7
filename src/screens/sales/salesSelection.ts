import {getRecentDays, type Period} from '../../domain/periods';
import {useToday} from '../../hooks/useToday';
import type {GetSalesApiArg} from '../../services/generatedApi';

const DAY_COUNT_BY_PRESET = {last7Days: 7, last30Days: 30};

/** A period that ends today, so it moves on at midnight. */
export type PeriodPreset = keyof typeof DAY_COUNT_BY_PRESET;

export interface NamedRecord {
  id: string;
  name: string;
}

/** The period and filters that a manager has chosen. Passed on to the screens that Sales opens. */
export interface SalesSelection {
  period: PeriodPreset | Period;
  route?: NamedRecord;
  machine?: NamedRecord;
  product?: NamedRecord;
}

export function useSalesArgs({period, route, machine, product}: SalesSelection): GetSalesApiArg {
  const today = useToday();
  return {
    ...(typeof period === 'string' ? getRecentDays(today, DAY_COUNT_BY_PRESET[period]) : period),
    routeId: route?.id,
    machineId: machine?.id,
    productId: product?.id,
  };
}

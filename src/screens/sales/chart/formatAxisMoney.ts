import {formatInteger, formatMoney} from '../../../utils/formatNumbers';

const ABBREVIATIONS = [
  {minValue: 1e12, divisor: 1e12, suffix: 'T'},
  {minValue: 1e9, divisor: 1e9, suffix: 'B'},
  {minValue: 1e6, divisor: 1e6, suffix: 'M'},
  {minValue: 5e3, divisor: 1e3, suffix: 'K'},
];

/**
 * Formats a tick as "$1,000", "$25K" or "¥1.5M", in the unit that suits `axisMax`. Hermes has no
 * compact notation.
 */
export function formatAxisMoney(value: number, axisMax: number, currency: string): string {
  const abbreviation = ABBREVIATIONS.find(({minValue}) => axisMax >= minValue);
  const digits =
    abbreviation && value > 0
      ? `${value / abbreviation.divisor}${abbreviation.suffix}`
      : formatInteger(value);
  return formatMoney('0', currency).replace(/0(\.0+)?/, digits);
}

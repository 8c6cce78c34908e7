import {z} from 'zod';

import {formatMoneyInput, getCurrencyDecimals, parseMoneyInput} from './money';

/** The rule of a money field: typed text becomes the API's decimal string, or null if blank. */
export function createOptionalMoneySchema(currency: string): z.ZodType<string | null, string> {
  const example = formatMoneyInput(getCurrencyDecimals(currency) > 0 ? '1.50' : '150', currency);
  return z
    .string()
    .trim()
    .refine(
      text => text === '' || parseMoneyInput(text, currency) !== null,
      `Enter an amount like ${example}.`,
    )
    .transform(text => parseMoneyInput(text, currency));
}

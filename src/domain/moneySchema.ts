import {z} from 'zod';

import {formatMoneyInput, parseMoneyInput} from './money';

/** The rule of a money field: typed text becomes the API's decimal string, or null if blank. */
export function createOptionalMoneySchema(currency: string): z.ZodType<string | null, string> {
  return z
    .string()
    .trim()
    .refine(
      text => text === '' || parseMoneyInput(text, currency) !== null,
      `Enter an amount like ${formatMoneyInput('1.50', currency)}.`,
    )
    .transform(text => parseMoneyInput(text, currency));
}

const MAX_INTEGER_DIGITS = 9;

export function getCurrencyDecimals(currency: string): number {
  const format = new Intl.NumberFormat('en-US', {style: 'currency', currency});
  return format.resolvedOptions().maximumFractionDigits ?? 0;
}

/**
 * Converts typed text to the API's decimal string, or returns null if it is no amount in
 * `currency`. Accepts "." and "," as the decimal separator, because some keypads offer only one.
 */
export function parseMoneyInput(text: string, currency: string): string | null {
  const match = /^(\d*)(?:[.,](\d*))?$/.exec(text.trim());
  const [, integerDigits = '', fractionDigits = ''] = match ?? [];
  const isValid =
    integerDigits + fractionDigits !== '' &&
    integerDigits.length <= MAX_INTEGER_DIGITS &&
    fractionDigits.length <= getCurrencyDecimals(currency);
  return isValid ? `${Number(integerDigits)}.${fractionDigits.padEnd(2, '0')}` : null;
}

/** Converts the API's decimal string to the text that a money field starts with. */
export function formatMoneyInput(amount: string | null | undefined, currency: string): string {
  return amount ? Number(amount).toFixed(getCurrencyDecimals(currency)) : '';
}

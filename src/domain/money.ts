const MAX_INTEGER_DIGITS = 9;
const API_DECIMALS = 3;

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

/** Adds the API's non-negative decimal strings exactly. */
export function sumMoney(amounts: readonly string[]): string {
  const total = amounts.reduce((sum, amount) => {
    const [integerDigits = '', fractionDigits = ''] = amount.split('.');
    return sum + BigInt(integerDigits + fractionDigits.padEnd(API_DECIMALS, '0'));
  }, BigInt(0));
  const digits = total.toString().padStart(API_DECIMALS + 1, '0');
  return `${digits.slice(0, -API_DECIMALS)}.${digits.slice(-API_DECIMALS)}`;
}

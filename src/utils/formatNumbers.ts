const LOCALE = 'en-US';
const integerFormat = new Intl.NumberFormat(LOCALE);
const moneyFormatByCurrency = new Map<string, Intl.NumberFormat>();

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** "1 stop", "1,200 stops". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a decimal string from the API with the symbol and the decimals of `currency`. */
export function formatMoney(amount: string, currency: string): string {
  let moneyFormat = moneyFormatByCurrency.get(currency);
  if (!moneyFormat) {
    moneyFormat = new Intl.NumberFormat(LOCALE, {style: 'currency', currency});
    moneyFormatByCurrency.set(currency, moneyFormat);
  }
  return moneyFormat.format(Number(amount));
}

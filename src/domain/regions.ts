import {type RawTimeZone, rawTimeZones} from '@vvo/tzdb';
import currencyByCountry from 'country-to-currency';
import {code as findCurrency} from 'currency-codes';

import type {SystemLocale} from '../device/DeviceServices';

const FALLBACK_CURRENCY = 'USD';
const CURRENCY_BY_COUNTRY: Record<string, string> = currencyByCountry;

/** A currency or a time zone in a picker. */
export interface RegionOption {
  value: string;
  title: string;
  subtitle: string;
  /** Further text that a search matches. */
  keywords: string;
}

/** Also finds a zone by an alias, such as Asia/Calcutta. */
function findTimeZone(name: string): RawTimeZone | undefined {
  return (
    rawTimeZones.find(zone => zone.name === name) ??
    rawTimeZones.find(zone => zone.group.includes(name))
  );
}

function getCityName(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}

export function formatTimeZone(name: string): string {
  const zone = findTimeZone(name);
  return zone ? `${getCityName(zone.name)} (${zone.alternativeName})` : name;
}

export function formatCurrency(code: string): string {
  const name = findCurrency(code)?.currency;
  return name ? `${name} (${code})` : code;
}

/** Starts with `selectedName` and the other zones of its country. */
export function listTimeZoneOptions(selectedName: string): RegionOption[] {
  const selectedZone = findTimeZone(selectedName);
  const zones = new Set([
    ...(selectedZone ? [selectedZone] : []),
    ...rawTimeZones.filter(zone => zone.countryCode === selectedZone?.countryCode),
    ...rawTimeZones,
  ]);
  return [...zones].map(zone => ({
    value: zone.name,
    title: formatTimeZone(zone.name),
    subtitle: `${zone.countryName} · ${zone.mainCities.slice(0, 2).join(', ')}`,
    keywords: [zone.abbreviation, ...zone.mainCities, ...zone.group].join(' '),
  }));
}

/** Starts with `selectedCode`. Only what a country uses is listed, not ISO 4217's metals or funds. */
export function listCurrencyOptions(selectedCode: string): RegionOption[] {
  const codes = rawTimeZones.flatMap(zone => CURRENCY_BY_COUNTRY[zone.countryCode] ?? []);
  return [...new Set([selectedCode, ...codes.sort()])].map(code => {
    const zones = rawTimeZones.filter(zone => CURRENCY_BY_COUNTRY[zone.countryCode] === code);
    const countryNames = [...new Set(zones.map(zone => zone.countryName))];
    // A national currency's code starts with the code of the country that issues it.
    const issuerName = zones.find(zone => code.startsWith(zone.countryCode))?.countryName;
    return {
      value: code,
      title: formatCurrency(code),
      subtitle: issuerName ?? `${countryNames.length} countries and territories`,
      keywords: countryNames.join(' '),
    };
  });
}

/** The zone decides the currency, because phones everywhere are set to US English. */
export function proposeRegion(locale: SystemLocale): {timeZone: string; currency: string} {
  const zone = findTimeZone(locale.timeZone);
  const countryCode = zone?.countryCode ?? /-([A-Z]{2})\b/.exec(locale.languageTag)?.[1] ?? '';
  return {
    timeZone: zone?.name ?? locale.timeZone,
    currency: CURRENCY_BY_COUNTRY[countryCode] ?? FALLBACK_CURRENCY,
  };
}

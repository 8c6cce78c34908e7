import type {SystemLocale} from '../DeviceServices';

const {locale, timeZone} = new Intl.DateTimeFormat().resolvedOptions();

/** Read from Hermes's own Intl: intlPolyfills.js imports this module before it replaces that. */
export const systemLocale: SystemLocale = {languageTag: locale, timeZone};

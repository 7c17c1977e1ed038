import countryToCurrency from "country-to-currency";
import { getCalendars, getLocales } from "expo-localization";

export interface RegionalDefaults {
  languageCode: string;
  region?: string;
  currency: string;
  timeZone: string;
}

const HOME_REGIONS: Record<string, string> = { da: "DK", de: "DE" };

export function regionalDefaults(): RegionalDefaults {
  const [{ languageCode, regionCode, currencyCode }] = getLocales();
  const region = regionCode ?? HOME_REGIONS[languageCode ?? ""];
  const currencies: Record<string, string | undefined> = countryToCurrency;
  return {
    languageCode: languageCode ?? "en",
    region,
    // A browser names no currency.
    currency: currencyCode ?? currencies[region ?? ""] ?? "EUR",
    timeZone: getCalendars()[0].timeZone ?? "UTC",
  };
}

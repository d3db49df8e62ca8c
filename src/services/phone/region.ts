import { reloadAppAsync } from "expo";
import { getCalendars, getLocales } from "expo-localization";
import type { Region } from "../device";

export function phoneRegion(): Region {
  // Hermes caches the time zone for as long as it runs.
  const zoneAtLaunch = getCalendars()[0].timeZone;
  return {
    locale: () => ({
      tag: getLocales()[0].languageTag,
      uses24HourClock: getCalendars()[0].uses24hourClock === true,
    }),
    isTimeZoneStale: () => getCalendars()[0].timeZone !== zoneAtLaunch,
    restartApp: () => reloadAppAsync("The time zone changed"),
  };
}

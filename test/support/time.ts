/** With clocks that change at midnight, by half an hour, and on either side of the date line. */
export const ZONES = [
  "UTC",
  "Europe/Berlin",
  "America/Los_Angeles",
  "Pacific/Auckland",
  "America/Santiago",
  "America/Havana",
  "Australia/Lord_Howe",
  "Asia/Kathmandu",
];

export const setTimeZone = (zone) => void globalThis.setTimeZone(zone);

/** A local time, such as "2027-01-07 15:00". */
export const at = (text) => new Date(text.replace(" ", "T")).getTime();

/** A stored calendar day, such as "2027-01-07". */
export const day = (text) => Date.parse(text);

export const THURSDAY = "2027-01-07 15:00";
export const [SECOND, MINUTE, HOUR, DAY] = [1000, 60_000, 3_600_000, 86_400_000];

export const getLocales = () => [{ languageCode: 'en', languageTag: 'en-GB', currencyCode: 'GBP' }];

export const getCalendars = () => [
  { firstWeekday: 2, uses24hourClock: true, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone },
];

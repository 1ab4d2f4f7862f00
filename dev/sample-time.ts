/** The present in tests and screenshots: 09:41 in Madrid on the day of dev/samples/national.json. */
export const SAMPLE_NOW = '2027-01-10T08:41:00.000Z';

import { err, ok } from 'neverthrow';

import { createIosPhoneSystem } from './ios-phone-system';

const mockPhone = {};

jest.mock('./bedside-display', () => ({ BedsideDisplay: Object }));
jest.mock('react-native', () => ({
  Linking: { openURL: () => Promise.reject(new Error('Unable to open URL.')) },
}));
jest.mock('expo-battery', () => ({
  BatteryState: { UNKNOWN: 0, UNPLUGGED: 1, CHARGING: 2, FULL: 3 },
  getPowerStateAsync: async () => mockPhone.powerState,
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [mockPhone.locale],
  getCalendars: () => [mockPhone.calendar],
}));

it.each([
  [
    { languageTag: 'en-US', decimalSeparator: '.', temperatureUnit: 'fahrenheit' },
    { uses24hourClock: false, firstWeekday: 1 },
    { uses24HourClock: false, firstWeekday: 7, temperatureUnit: 'F' },
  ],
  [
    { languageTag: 'de-DE', decimalSeparator: ',', temperatureUnit: 'celsius' },
    { uses24hourClock: true, firstWeekday: 2 },
    { uses24HourClock: true, firstWeekday: 1, temperatureUnit: 'C' },
  ],
])('translates the regional preferences %j', (locale, calendar, expectedFields) => {
  Object.assign(mockPhone, { locale, calendar });

  expect(createIosPhoneSystem().getLocale()).toEqual({ ...locale, ...expectedFields });
});

it.each([
  ['unplugged', 1, Math.fround(0.35), ok({ percent: 35, isCharging: false })],
  ['full on its charger', 3, 1, ok({ percent: 100, isCharging: true })],
  ['unknown', 0, -1, err({ code: 'unavailable' })],
])(
  'reads a battery that is %s',
  async (_description, batteryState, batteryLevel, expectedResult) => {
    mockPhone.powerState = { batteryState, batteryLevel };

    expect(await createIosPhoneSystem().readBattery()).toEqual(expectedResult);
  },
);

it('returns an error for a link that iOS cannot open', async () => {
  expect(await createIosPhoneSystem().openUrl('unknown://')).toEqual(err({ code: 'failed' }));
});

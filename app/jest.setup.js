// Tests get only the Intl features that Hermes has on both platforms, so they run on the app's polyfills.
const HERMES_INTL_NAMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
for (const name of Object.getOwnPropertyNames(Intl).filter(name => !HERMES_INTL_NAMES.includes(name))) {
  delete Intl[name];
}
delete Intl.DateTimeFormat.prototype.formatRange;
delete Intl.NumberFormat.prototype.formatToParts;

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest/async-storage-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-crypto', () => ({randomUUID: () => require('node:crypto').randomUUID()}));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{languageCode: 'en', regionCode: 'GB', temperatureUnit: 'celsius', measurementSystem: 'metric'}]),
  getCalendars: jest.fn(() => [{uses24hourClock: true, firstWeekday: 2, timeZone: 'UTC'}]),
}));
jest.mock('expo-video', () => {
  const player = {play: jest.fn(), pause: jest.fn()};
  return {useVideoPlayer: () => player, VideoView: 'VideoView'};
});

// Registered before Testing Library's own cleanup, which first lets timers fire outside act().
afterEach(() => require('@testing-library/react-native').cleanupAsync());

require('@testing-library/react-native').configure({asyncUtilTimeout: 20_000});

beforeEach(() => require('@react-native-async-storage/async-storage').clear());

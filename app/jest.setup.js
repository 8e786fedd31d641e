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

require('@testing-library/react-native').configure({asyncUtilTimeout: 20_000});

beforeEach(() => require('@react-native-async-storage/async-storage').clear());

import {createLocalPush} from '@veduta/app/notifications/localPush';
import type {Services} from '@veduta/app/services/services';
import {FakeLocation} from '@veduta/app/testing/FakeLocation';
import {FakeNotificationCenter} from '@veduta/app/testing/FakeNotificationCenter';
import {FakeServer} from '@veduta/app/testing/FakeServer';
import {FakeSystemUi} from '@veduta/app/testing/FakeSystemUi';
import {MemoryFileStore} from '@veduta/app/testing/MemoryFileStore';

export const TEST_NOW = new Date('2027-04-14T12:05:00Z');

/** Load a second runtime from the same services to simulate a restart. */
export function createTestServices<Overrides extends Partial<Services>>(overrides?: Overrides) {
  let deviceToken: string | null = null;
  const services = {
    apiUrl: 'https://api.test',
    backgroundScheduler: {registerRefreshTask: jest.fn().mockResolvedValue(undefined)},
    clock: {now: () => TEST_NOW},
    createPush: createLocalPush,
    files: new MemoryFileStore(),
    location: new FakeLocation(),
    logger: {warn: jest.fn(), error: jest.fn()},
    mediaExporter: {
      captureView: jest.fn(),
      saveToPhotos: jest.fn().mockResolvedValue('saved'),
      shareFile: jest.fn().mockResolvedValue(undefined),
      deleteTemporaryFiles: jest.fn().mockResolvedValue(undefined),
    },
    network: new FakeServer(),
    notificationCenter: new FakeNotificationCenter(),
    secrets: {readDeviceToken: async () => deviceToken, writeDeviceToken: async (token: string) => void (deviceToken = token)},
    system: new FakeSystemUi(),
    widgetHost: {showTimeline: jest.fn().mockResolvedValue(undefined)},
  };
  return Object.assign(services, overrides);
}

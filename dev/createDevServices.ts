import { createAppsFixture } from './fixture/apps';
import { createDatabaseFixture } from './fixture/database';
import { DrawnPhoto } from './fixture/DrawnPhoto';
import { createHardwareFixture } from './fixture/hardware';
import { createMediaFixture } from './fixture/media';
import { createNotificationsFixture } from './fixture/notifications';
import { createPhotoPixelsFixture } from './fixture/similarPhotos';
import { createStorageFixture } from './fixture/storage';
import type { Scenario } from './scenario';
import type { Services } from '../src/ports/services';
import { createFakeServices } from '../test/fakes/createFakeServices';
import { delay } from '../test/fakes/delay';

export function createDevServices(scenario: Scenario): Services {
  const fakeServices = createFakeServices();
  const { fileSystem, permissions } = createStorageFixture(scenario);
  const database = scenario === 'empty' ? fakeServices.database : createDatabaseFixture(fileSystem);
  document.addEventListener('visibilitychange', () => {
    fakeServices.lifecycle.setForeground(!document.hidden);
  });

  return {
    ...fakeServices,
    ...createAppsFixture(scenario, fileSystem),
    ...createMediaFixture(fileSystem),
    ...createHardwareFixture(scenario),
    ...createNotificationsFixture(scenario),
    fileSystem,
    permissions,
    photoPixels: createPhotoPixelsFixture(),
    database: {
      // Each statement runs in its own task, because on Android it runs on another thread.
      executeSql: (sql, parameters) => delay(0).then(() => database.executeSql(sql, parameters)),
    },
    mediaPreview: { ...fakeServices.mediaPreview, MediaImage: DrawnPhoto },
    keyValueStorage: {
      getItem: async (key) => localStorage.getItem(`${scenario}/${key}`),
      setItem: async (key, value) => localStorage.setItem(`${scenario}/${key}`, value),
      removeItem: async (key) => localStorage.removeItem(`${scenario}/${key}`),
    },
  };
}

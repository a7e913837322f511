import { maximizeVolume, restoreSavedVolume } from './mediaVolume';
import { createFakeKeyValueStorage } from '../../../test/fakes/fakeKeyValueStorage';
import { createFakeSpeaker } from '../../../test/fakes/fakeSpeaker';

let services;
let speaker;
let restoreVolume;

beforeEach(() => {
  speaker = createFakeSpeaker();
  speaker.volumeIndexes = { speaker: 6, external: 3 };
  services = { speaker, keyValueStorage: createFakeKeyValueStorage() };
  restoreVolume = maximizeVolume(services, jest.fn());
});

describe('restoreSavedVolume', () => {
  it('restores a volume that was left at its maximum', async () => {
    await restoreSavedVolume(services);

    expect(speaker.volumeIndexes.speaker).toBe(6);
  });

  it('keeps a volume that the user has changed since', async () => {
    speaker.setMediaVolume(2);

    await restoreSavedVolume(services);

    expect(speaker.volumeIndexes.speaker).toBe(2);
  });

  it('waits until headphones are disconnected', async () => {
    speaker.setExternalOutputConnected(true);
    await restoreSavedVolume(services);

    speaker.setExternalOutputConnected(false);

    expect(speaker.volumeIndexes).toEqual({ speaker: 6, external: 3 });
  });

  it.each([
    ['a playback that ended normally', () => restoreVolume()],
    ['an earlier launch', () => restoreSavedVolume(services)],
  ])("keeps the user's own maximum after %s", async (_cause, restoreEarlier) => {
    await restoreEarlier();
    speaker.setMediaVolume(15);

    await restoreSavedVolume(services);

    expect(speaker.volumeIndexes.speaker).toBe(15);
  });

  it('ignores a corrupt row', async () => {
    services.keyValueStorage.rows.set('speakerVolume:v1', '{');

    await restoreSavedVolume(services);

    expect(speaker.volumeIndexes.speaker).toBe(15);
  });
});

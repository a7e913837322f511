import { act, screen } from '@testing-library/react-native';

import { createFakeDatabase } from '../fakes/fakeDatabase';
import {
  createMediaPhone,
  createVideoEntry,
  listFileSizes,
  stallEncoder,
} from '../support/compressionQueue';
import { chooseAllInFiles } from '../support/compressorFlow';
import { pressButton, renderApp } from '../support/renderApp';

const videos = ['a.mp4', 'b.mp4', 'c.mp4'].map((name) => createVideoEntry(name));
let services;
let encodeVideo;

async function expectResumedAtSecondVideo() {
  await screen.findByText('3 of 3 compressed');
  expect(encodeVideo.mock.calls.map(([path]) => path)).toEqual([videos[1].path, videos[2].path]);
  expect(Object.keys(await listFileSizes(services))).toHaveLength(6);
}

beforeEach(async () => {
  services = createMediaPhone(videos);
  stallEncoder(services, 'b.mp4');
  await chooseAllInFiles(services);
  await pressButton(/^Start/);
  await screen.findByText('Compressing… 40%');
  encodeVideo = jest.spyOn(services.mediaCodec, 'encodeVideo');
});

describe('Compression queue resumes', () => {
  it('at the interrupted item after the process dies', async () => {
    const database = createFakeDatabase(await services.database.exportBytes());
    await screen.unmountAsync();

    await renderApp({ ...services, database });
    await pressButton('Resume');

    await expectResumedAtSecondVideo();
  });

  it('at the interrupted item after the app was in the background', async () => {
    await act(async () => services.lifecycle.setForeground(false));

    await act(async () => services.lifecycle.setForeground(true));

    await expectResumedAtSecondVideo();
  });
});

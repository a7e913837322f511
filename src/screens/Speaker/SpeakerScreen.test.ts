import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeKeyValueStorage } from '../../../test/fakes/fakeKeyValueStorage';
import { createFakeSpeaker } from '../../../test/fakes/fakeSpeaker';
import { advanceTime, restartApp } from '../../../test/support/phoneTests';
import {
  openTool,
  pressButton,
  pressRadio,
  renderApp,
  user,
} from '../../../test/support/renderApp';
import { encodeWav } from '../../domain/audio/audioClip';
import { synthesizePattern } from '../../domain/audio/synthesis';

jest.useFakeTimers();

let services;
let speaker;

beforeEach(async () => {
  services = await renderApp();
  speaker = services.speaker;
  speaker.volumeIndexes = { speaker: 6, external: 3 };
  await openTool('Speaker');
});

async function allowMaxVolume() {
  await user.press(await screen.findByRole('switch'));
  await pressButton('Allow');
}

async function startAtMaxVolume() {
  await allowMaxVolume();
  await pressButton('Start');
}

function throwNativeError() {
  throw new Error('java.lang.SecurityException');
}

describe('Speaker playback', () => {
  it('plays the chosen frequency for the chosen duration', async () => {
    const play = jest.spyOn(speaker, 'play');
    const expectedBytes = encodeWav(synthesizePattern({ shape: 'tone', frequencyHz: 750 }, 15));
    await pressRadio('Custom');
    fireEvent(screen.getByLabelText(/^Frequency/), 'valueChange', 750);
    await pressRadio('15 s');

    await pressButton('Start');

    expect(Buffer.compare(play.mock.lastCall[0], expectedBytes)).toBe(0);
  });

  it('says that results vary', () => {
    expect(screen.getByText(/Results vary/)).toBeOnTheScreen();
  });

  it('keeps the screen on only while it plays', async () => {
    await pressButton('Start');
    expect(services.lifecycle.isScreenKeptAwake()).toBe(true);

    await pressButton('Stop');

    expect(services.lifecycle.isScreenKeptAwake()).toBe(false);
  });

  it('does not resume in the foreground', async () => {
    await pressButton('Start');
    await act(async () => services.lifecycle.setForeground(false));

    await act(async () => services.lifecycle.setForeground(true));

    expect(speaker.isPlaying).toBe(false);
  });

  it('neither starts nor changes a volume while headphones are connected', async () => {
    speaker.setExternalOutputConnected(true);

    await startAtMaxVolume();

    expect(screen.getByText('Headphones connected')).toBeOnTheScreen();
    expect(speaker).toMatchObject({ isPlaying: false, volumeIndexes: { speaker: 6, external: 3 } });
  });

  it('stops with a warning when headphones are connected', async () => {
    await pressButton('Start');

    await act(async () => speaker.setExternalOutputConnected(true));

    expect(screen.getByText('Headphones connected')).toBeOnTheScreen();
    expect(speaker.isPlaying).toBe(false);
  });

  it('removes the warning when the headphones are disconnected', async () => {
    speaker.setExternalOutputConnected(true);
    await pressButton('Start');

    await act(async () => speaker.setExternalOutputConnected(false));

    expect(screen.queryByText('Headphones connected')).toBeNull();
  });
});

describe('Speaker volume', () => {
  it('stays unchanged when the user cancels the consent dialog', async () => {
    await user.press(screen.getByRole('switch'));
    await pressButton('Cancel');

    await pressButton('Start');

    expect(speaker).toMatchObject({ isPlaying: true, volumeIndexes: { speaker: 6 } });
  });

  it('shows the consent as a switch after a restart', async () => {
    await allowMaxVolume();

    await restartApp(services);
    await openTool('Speaker');

    expect(await screen.findByRole('switch')).toBeChecked();
  });

  it.each([
    ['Stop', () => pressButton('Stop')],
    ['the consent is withdrawn', () => user.press(screen.getByRole('switch'))],
    ['leaving the screen', () => pressButton('Back')],
    ['the end of the countdown', () => advanceTime(30_500)],
    ['the background', () => act(async () => services.lifecycle.setForeground(false))],
    ['a loss of audio focus', () => act(async () => speaker.takeAudioFocus())],
    [
      'a silent call',
      () => {
        speaker.hasActiveCall = true;
        return advanceTime(250);
      },
    ],
  ])('returns from the maximum after %s', async (_cause, endPlayback) => {
    await startAtMaxVolume();
    expect(speaker).toMatchObject({ isPlaying: true, volumeIndexes: { speaker: 15 } });

    await endPlayback();

    expect(speaker).toMatchObject({ isPlaying: false, volumeIndexes: { speaker: 6 } });
  });

  it.each([
    ['throws', throwNativeError],
    ['stalls', () => jest.fn()],
  ])('is restored when the player %s', async (_fault, play) => {
    speaker.play = play;

    await startAtMaxVolume();
    await advanceTime(36_000);

    expect(screen.getByText("Couldn't play the sound")).toBeOnTheScreen();
    expect(speaker.volumeIndexes.speaker).toBe(6);
  });

  it('is restored when the app is closed during playback', async () => {
    await startAtMaxVolume();

    speaker.destroyActivity();

    expect(speaker.volumeIndexes.speaker).toBe(6);
  });

  it('is restored at the next launch when the process is killed during playback', async () => {
    await startAtMaxVolume();
    // Unmounting restores the volume, so the next launch gets a copy of the state before that.
    const keyValueStorage = createFakeKeyValueStorage(
      Object.fromEntries(services.keyValueStorage.rows),
    );
    const speakerAfterKill = createFakeSpeaker();
    speakerAfterKill.setMediaVolume(15);
    screen.unmount();

    await renderApp({ keyValueStorage, speaker: speakerAfterKill });

    expect(speakerAfterKill.volumeIndexes.speaker).toBe(6);
  });

  it("keeps the user's later change when the app is closed", async () => {
    await startAtMaxVolume();
    await pressButton('Stop');
    speaker.setMediaVolume(2);

    speaker.destroyActivity();

    expect(speaker.volumeIndexes.speaker).toBe(2);
  });

  it('is restored on the speaker, not on headphones that were connected meanwhile', async () => {
    await startAtMaxVolume();

    await act(async () => speaker.setExternalOutputConnected(true));
    await pressButton('Back');
    speaker.setExternalOutputConnected(false);

    expect(speaker.volumeIndexes).toEqual({ speaker: 6, external: 3 });
  });

  it.each([
    ['throws', throwNativeError],
    ['has no effect', () => undefined],
  ])(
    'is reported as refused when the change %s under Do Not Disturb',
    async (_fault, setVolume) => {
      speaker.setMediaVolume = setVolume;

      await startAtMaxVolume();

      expect(screen.getByText(/didn't allow maximum volume/)).toBeOnTheScreen();
    },
  );

  it('is reported when the system refuses to restore it', async () => {
    await startAtMaxVolume();
    speaker.setMediaVolume = throwNativeError;

    await pressButton('Stop');

    expect(screen.getByText(/didn't allow your volume to be restored/)).toBeOnTheScreen();
  });

  it('is reported when it is off, in place of a silent countdown', async () => {
    speaker.setMediaVolume(0);

    await pressButton('Start');

    expect(screen.getByText('The media volume is off')).toBeOnTheScreen();
  });
});

import { createAudioPlayer } from 'expo-audio';
import { File } from 'expo-file-system';

import { createSpeakerAdapter } from './speakerAdapter';
import { speakerModule } from '../../modules/sparebyte/src/SpeakerModule';

jest.useFakeTimers();
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('./cacheDirectory', () => ({ getTemporaryDirectory: jest.fn() }));
jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));

const WAV_BYTES = new Uint8Array(44);
const adapter = createSpeakerAdapter();
let file;
let player;
let listener;

beforeEach(() => {
  file = { uri: 'file:///cache/playback.wav', exists: true, write: jest.fn(), delete: jest.fn() };
  player = {
    addListener: jest.fn(() => ({ remove: jest.fn() })),
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
  };
  listener = { onProgress: jest.fn(), onEnd: jest.fn(), onRoute: jest.fn(), onError: jest.fn() };
  File.mockImplementation(() => file);
  createAudioPlayer.mockReturnValue(player);
  speakerModule.startEarpiecePlayback = jest.fn().mockResolvedValue();
  speakerModule.stopEarpiecePlayback = jest.fn().mockResolvedValue();
});

function playWithStatuses(statuses) {
  adapter.play(WAV_BYTES, listener);
  const [, emitStatus] = player.addListener.mock.lastCall;
  statuses.forEach((status) => emitStatus(status));
}

describe('speakerAdapter.play', () => {
  it('plays wavBytes from a temporary file', () => {
    adapter.play(WAV_BYTES, listener);

    expect(file.write).toHaveBeenCalledWith(WAV_BYTES);
    expect(createAudioPlayer).toHaveBeenLastCalledWith({ uri: file.uri }, expect.anything());
    expect(player.play).toHaveBeenCalled();
  });

  it('reports the position of the player', () => {
    playWithStatuses([{ playing: true, currentTime: 1.5 }]);

    expect(listener.onProgress).toHaveBeenCalledWith(1.5);
  });

  it.each([
    ['initial buffering', [{ playing: false, playbackState: 'buffering' }], []],
    ['a pause', [{ playing: true }, { playing: false }], ['interrupted']],
    ['the end', [{ playing: true }, { playing: false, playbackState: 'ended' }], ['finished']],
  ])('maps %s to its end reasons', (_event, statuses, expectedReasons) => {
    playWithStatuses(statuses);

    expect(listener.onEnd.mock.calls.flat()).toEqual(expectedReasons);
  });

  it('reports an error of the player', () => {
    playWithStatuses([{ error: 'Source error' }]);

    expect(listener.onError).toHaveBeenCalledWith(new Error('Source error'));
  });

  it('unregisters and releases the player on stop, so that it cannot resume', () => {
    const stopPlayback = adapter.play(WAV_BYTES, listener);

    stopPlayback();

    expect(player.remove).toHaveBeenCalled();
    expect(player.release).toHaveBeenCalled();
  });

  it('deletes the file on stop', () => {
    const stopPlayback = adapter.play(WAV_BYTES, listener);

    stopPlayback();

    expect(file.delete).toHaveBeenCalled();
  });

  it('deletes the file when the player cannot be created', () => {
    createAudioPlayer.mockImplementation(() => {
      throw new Error('Player creation failed');
    });

    expect(() => adapter.play(WAV_BYTES, listener)).toThrow('Player creation failed');
    expect(file.delete).toHaveBeenCalled();
  });
});

describe('speakerAdapter.playThroughEarpiece', () => {
  it.each([
    [1, [true]],
    [2, [false]],
    [null, []],
  ])('reports output type %p as %j', async (outputType, expectedRoutes) => {
    speakerModule.getEarpiecePlaybackOutputType = async () => outputType;

    const stopPlayback = adapter.playThroughEarpiece(WAV_BYTES, listener);
    await jest.advanceTimersByTimeAsync(250);
    stopPlayback();

    expect(listener.onRoute.mock.calls.flat()).toEqual(expectedRoutes);
  });

  it('starts and stops the native player', () => {
    const stopPlayback = adapter.playThroughEarpiece(WAV_BYTES, listener);

    stopPlayback();

    expect(speakerModule.startEarpiecePlayback).toHaveBeenCalledWith('/cache/playback.wav');
    expect(speakerModule.stopEarpiecePlayback).toHaveBeenCalled();
  });
});

describe('speakerAdapter.isExternalOutputConnected', () => {
  it.each([
    ['the telephony output', 18, false],
    ['a watch that takes only calls', 7, false],
    ['wired headphones', 4, true],
    ['Bluetooth A2DP', 8, true],
    ['a USB headset', 22, true],
    ['a hearing aid', 23, true],
    ['Bluetooth LE Audio', 26, true],
  ])('with %s (type %i) is %p', (_output, outputType, expectedValue) => {
    speakerModule.getOutputTypes = () => [1, 2, outputType];

    expect(adapter.isExternalOutputConnected()).toBe(expectedValue);
  });
});

describe('speakerAdapter.isCallActive', () => {
  it.each([
    ['MODE_NORMAL', 0, false],
    ['MODE_RINGTONE', 1, true],
    ['MODE_IN_COMMUNICATION', 3, true],
  ])('in %s (%i) is %p', (_modeName, audioMode, expectedValue) => {
    speakerModule.getAudioMode = () => audioMode;

    expect(adapter.isCallActive()).toBe(expectedValue);
  });
});

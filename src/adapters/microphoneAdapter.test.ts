import { AudioModule } from 'expo-audio';

import { createMicrophoneAdapter } from './microphoneAdapter';
import { delay } from '../../test/fakes/delay';

jest.mock('expo-audio', () => ({ AudioModule: {} }));

function startRecording(start = async () => undefined) {
  const stream = {
    start,
    stop: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  };
  const listener = { onChunk: jest.fn(), onError: jest.fn() };
  Object.assign(AudioModule, { AudioStream: jest.fn(() => stream) });
  return { stream, listener, stopRecording: createMicrophoneAdapter().record(listener) };
}

describe('microphoneAdapter', () => {
  it('delivers a buffer with the sample rate that the system chose', () => {
    const samples = Int16Array.of(5, -5);
    const { stream, listener } = startRecording();
    const [, emitBuffer] = stream.addListener.mock.lastCall;

    emitBuffer({ data: samples.buffer, sampleRate: 48_000 });

    expect(listener.onChunk).toHaveBeenCalledWith({ samples, sampleRateHz: 48_000 });
  });

  it('reports a stream that fails to start', async () => {
    const error = new Error('The microphone is in use');

    const { listener } = startRecording(() => Promise.reject(error));
    await delay(0);

    expect(listener.onError).toHaveBeenCalledWith(error);
  });

  it('stops a stream that is still starting once it has started', async () => {
    let finishStart;
    const { stream, stopRecording } = startRecording(
      () => new Promise((resolve) => (finishStart = resolve)),
    );
    stopRecording();
    await delay(0);
    expect(stream.stop).not.toHaveBeenCalled();

    finishStart();
    await delay(0);

    expect(stream.stop).toHaveBeenCalled();
  });
});

import { render } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useVideoPlayer } from 'expo-video';
import { createRef } from 'react';

import { createMediaPreviewAdapter } from './mediaPreviewAdapter';

jest.mock('expo-image', () => ({ Image: jest.fn(() => null) }));
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: () => null }));

const { MediaImage, VideoPlayer } = createMediaPreviewAdapter();

function renderPlayer() {
  const listeners = {};
  const player = {
    playing: true,
    currentTime: 2,
    duration: 30,
    play: jest.fn(),
    pause: jest.fn(),
    seekBy: jest.fn(),
    addListener(eventName, listener) {
      listeners[eventName] = listener;
      return { remove: jest.fn() };
    },
  };
  useVideoPlayer.mockImplementation((source, setUpPlayer) => {
    setUpPlayer(player);
    return player;
  });
  const props = { ref: createRef(), onStatusChange: jest.fn(), onError: jest.fn() };
  render(<VideoPlayer path="/root/a #1.mp4" {...props} />);
  return { player, listeners, ...props };
}

describe('MediaImage', () => {
  const file = { path: '/root/a #1.jpg', sizeBytes: 500, modifiedMs: 1000 };

  function renderImage(props) {
    render(<MediaImage file={file} contentFit="contain" {...props} />);
    return Image.mock.lastCall[0];
  }

  it('loads the encoded file URI without a disk cache', () => {
    expect(renderImage()).toMatchObject({
      source: { uri: 'file:///root/a%20%231.jpg?version=500-1000' },
      cachePolicy: 'memory',
    });
  });

  it.each(['sizeBytes', 'modifiedMs'])('changes the URI when %s changes', (fieldName) => {
    const { source } = renderImage({ file: { ...file, [fieldName]: 7 } });

    expect(source.uri).not.toBe(renderImage().source.uri);
  });

  it("downscales a zoomed image to below Android's bitmap limit", () => {
    const { source, allowDownscaling = true } = renderImage({ isZoomed: true });

    expect(allowDownscaling).toBe(true);
    expect(source.width * source.height * 4).toBeLessThan(100 * 2 ** 20);
  });

  it('does not cache a zoomed image', () => {
    expect(renderImage({ isZoomed: true }).cachePolicy).toBe('none');
  });
});

describe('VideoPlayer', () => {
  it('plays the encoded file URI on mount', () => {
    const { player } = renderPlayer();

    expect(useVideoPlayer.mock.lastCall[0]).toBe('file:///root/a%20%231.mp4');
    expect(player.play).toHaveBeenCalled();
  });

  it.each(['timeUpdate', 'playingChange'])('reports milliseconds on %s', (eventName) => {
    const { listeners, onStatusChange } = renderPlayer();

    listeners[eventName]({});

    expect(onStatusChange).toHaveBeenCalledWith({
      isPlaying: true,
      positionMs: 2000,
      durationMs: 30_000,
    });
  });

  it('seeks to an absolute position', () => {
    const { player, ref } = renderPlayer();

    ref.current.seekTo(12_000);

    expect(player.seekBy).toHaveBeenCalledWith(10);
  });

  it('pauses through its handle', () => {
    const { player, ref } = renderPlayer();

    ref.current.pause();

    expect(player.pause).toHaveBeenCalled();
  });

  it('calls onError for the error status only', () => {
    const { listeners, onError } = renderPlayer();

    listeners.statusChange({ status: 'loading' });
    listeners.statusChange({ status: 'error' });

    expect(onError).toHaveBeenCalledTimes(1);
  });
});

import type { PlaybackNotice } from './usePatternPlayback';
import { Banner } from '../../components/Banner';

const NOTICE_TEXTS: Record<PlaybackNotice, { title: string; message: string }> = {
  finished: {
    title: 'Finished',
    message: 'Wipe the speaker dry. If it still sounds muffled, play it again.',
  },
  externalOutput: {
    title: 'Headphones connected',
    message: 'Disconnect wired, USB and Bluetooth audio first. This sound could hurt your ears.',
  },
  call: { title: 'Stopped for a call', message: 'Start again when the call is over.' },
  interrupted: {
    title: 'Stopped',
    message: 'A call, an alarm or another app took over the sound.',
  },
  muted: { title: 'The media volume is off', message: 'Turn it up, then start again.' },
  failed: {
    title: "Couldn't play the sound",
    message: 'Check that the phone has a little free space, then start again.',
  },
};

export function PlaybackBanner({ notice }: { notice: PlaybackNotice }) {
  const isFinished = notice === 'finished';
  return (
    <Banner
      isLiveRegion
      {...NOTICE_TEXTS[notice]}
      icon={isFinished ? 'check-circle' : 'alert-circle-outline'}
      accent={isFinished ? 'green' : 'orange'}
    />
  );
}

import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { PlaybackNotice } from './usePatternPlayback';
import { Banner } from '../../components/Banner';

const NOTICE_TEXTS: Record<
  PlaybackNotice,
  { title: MessageDescriptor; message: MessageDescriptor }
> = {
  finished: {
    title: msg`Finished`,
    message: msg`Wipe the speaker dry. If it still sounds muffled, play it again.`,
  },
  externalOutput: {
    title: msg`Headphones connected`,
    message: msg`Disconnect wired, USB and Bluetooth audio first. This sound could hurt your ears.`,
  },
  call: { title: msg`Stopped for a call`, message: msg`Start again when the call is over.` },
  interrupted: {
    title: msg`Stopped`,
    message: msg`A call, an alarm or another app took over the sound.`,
  },
  muted: { title: msg`The media volume is off`, message: msg`Turn it up, then start again.` },
  failed: {
    title: msg`Couldn't play the sound`,
    message: msg`Check that the phone has a little free space, then start again.`,
  },
};

export function PlaybackBanner({ notice }: { notice: PlaybackNotice }) {
  const { title, message } = NOTICE_TEXTS[notice];
  const isFinished = notice === 'finished';
  return (
    <Banner
      isLiveRegion
      title={t(title)}
      message={t(message)}
      icon={isFinished ? 'check-circle' : 'alert-circle-outline'}
      accent={isFinished ? 'green' : 'orange'}
    />
  );
}

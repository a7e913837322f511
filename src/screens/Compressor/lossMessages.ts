import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { Loss } from '../../domain/media/losses';
import { formatList } from '../../i18n/formatText';

interface LossText {
  name: MessageDescriptor;
  /** What the user notices once only the copy is left. */
  explanation: MessageDescriptor;
}

export const LOSS_TEXTS: Record<Loss, LossText> = {
  motionClip: {
    name: msg`Motion clip`,
    explanation: msg`The photo stays, without the few seconds of video around it.`,
  },
  hdr: {
    name: msg`HDR`,
    explanation: msg`Highlights look less bright, and a video's colors can look paler.`,
  },
  depth: {
    name: msg`Depth data`,
    explanation: msg`The background blur stays, but you can no longer adjust it.`,
  },
  sphericalView: {
    name: msg`360° view`,
    explanation: msg`It shows as a flat picture that you can't look around in.`,
  },
  captions: {
    name: msg`Captions and tags`,
    explanation: msg`Titles, keywords and names saved inside the file are dropped.`,
  },
  subtitles: {
    name: msg`Subtitles or chapters`,
    explanation: msg`The video plays without its subtitles and chapter marks.`,
  },
  extraData: {
    name: msg`Extra camera data`,
    explanation: msg`Your camera's own app may no longer offer its special effects or edits.`,
  },
  panoramaDetail: {
    name: msg`Panorama detail`,
    explanation: msg`A very wide or tall picture gets much smaller, and blurs when you zoom in.`,
  },
  slowMotion: {
    name: msg`Slow motion`,
    explanation: msg`The video can no longer be slowed down smoothly.`,
  },
  location: {
    name: msg`Location`,
    explanation: msg`Your gallery may no longer show where it was taken.`,
  },
  date: {
    name: msg`Date`,
    explanation: msg`Your gallery may show it under another date or time.`,
  },
};

export function formatLosses(losses: readonly Loss[]): string {
  return formatList(losses.map((loss) => t(LOSS_TEXTS[loss].name)));
}

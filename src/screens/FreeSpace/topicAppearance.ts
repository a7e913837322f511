import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';

import type { IconName } from '../../components/Icon';
import { useTargetCard } from '../../context/VolumeContext';
import type { Suggestion, SuggestionKind } from '../../domain/suggestions/suggestion';
import { getCardMoveLabel } from '../../i18n/describeTransfer';
import { formatFileCount } from '../../i18n/formatText';
import type { AccentName } from '../../theme/themes';

/** `keeping` has the ways that keep the files. The `minorLeftovers` share one card. */
export type SectionName = 'keeping' | 'leftovers' | 'minorLeftovers' | 'personal';

interface TopicAppearance {
  section: SectionName;
  title: MessageDescriptor;
  reason: MessageDescriptor;
  icon: IconName;
  accent: AccentName;
  /** Its files are mostly photos or videos, so the review opens as a grid. */
  isVisual?: boolean;
}

const TOPIC_APPEARANCE: Record<SuggestionKind, TopicAppearance> = {
  junk: {
    section: 'leftovers',
    title: msg`Junk`,
    reason: msg`Left behind by apps`,
    icon: 'broom',
    accent: 'green',
  },
  phoneLogs: {
    section: 'minorLeftovers',
    title: msg`Phone logs`,
    reason: msg`Debug records, over a day old`,
    icon: 'text-box-outline',
    accent: 'orange',
  },
  chatLeftovers: {
    section: 'minorLeftovers',
    title: msg`Chat leftovers`,
    reason: msg`WhatsApp's expired statuses and temp files`,
    icon: 'chat-remove-outline',
    accent: 'teal',
  },
  duplicates: {
    section: 'leftovers',
    title: msg`Duplicates`,
    reason: msg`Exact copies; one of each stays`,
    icon: 'content-copy',
    accent: 'purple',
  },
  ownTrash: {
    section: 'leftovers',
    title: msg`Trash`,
    reason: msg`Moved to Trash in Sparebyte`,
    icon: 'trash-can-outline',
    accent: 'red',
  },
  trash: {
    section: 'leftovers',
    title: msg`Other apps' trash`,
    reason: msg`Trashed, but still taking space`,
    icon: 'delete-clock-outline',
    accent: 'gray',
  },
  unfinishedDownloads: {
    section: 'minorLeftovers',
    title: msg`Unfinished downloads`,
    reason: msg`Stopped over a week ago`,
    icon: 'download-off-outline',
    accent: 'amber',
  },
  oldChatBackups: {
    section: 'minorLeftovers',
    title: msg`Old chat backups`,
    reason: msg`WhatsApp's two newest backups stay`,
    icon: 'backup-restore',
    accent: 'blue',
  },
  unusedApps: {
    section: 'personal',
    title: msg`Unused apps`,
    reason: msg`Not opened for 90 days`,
    icon: 'view-grid-outline',
    accent: 'orange',
  },
  similarPhotos: {
    section: 'personal',
    title: msg`Similar photos`,
    reason: msg`Retakes and resized copies; the best stays`,
    icon: 'image-multiple-outline',
    accent: 'pink',
    isVisual: true,
  },
  oldScreenshots: {
    section: 'personal',
    title: msg`Old screenshots`,
    reason: msg`Over 90 days old, recordings included`,
    icon: 'cellphone-screenshot',
    accent: 'blue',
    isVisual: true,
  },
  oldDownloads: {
    section: 'personal',
    title: msg`Old downloads`,
    reason: msg`Over 90 days old`,
    icon: 'download-outline',
    accent: 'teal',
  },
  largeDownloads: {
    section: 'personal',
    title: msg`Large downloads`,
    reason: msg`100 MB or more, over a week old`,
    icon: 'download-box-outline',
    accent: 'amber',
  },
  chatMedia: {
    section: 'personal',
    title: msg`Chat media`,
    reason: msg`Sent and received in your chats`,
    icon: 'chat-outline',
    accent: 'green',
    isVisual: true,
  },
  compressibleVideos: {
    section: 'keeping',
    title: msg`Videos to compress`,
    reason: msg`Freed if you replace them with 720p copies`,
    icon: 'arrow-collapse',
    accent: 'purple',
    isVisual: true,
  },
  movableFiles: {
    section: 'keeping',
    title: msg`Move to SD card`,
    reason: msg`Photos, videos and downloads`,
    icon: 'micro-sd',
    accent: 'blue',
    isVisual: true,
  },
  largeFiles: {
    section: 'personal',
    title: msg`Large old files`,
    reason: msg`Unchanged for 90 days`,
    icon: 'archive-clock-outline',
    accent: 'pink',
  },
};

export function getTopicAppearance({ kind }: { kind: SuggestionKind }) {
  const appearance = TOPIC_APPEARANCE[kind];
  return { ...appearance, title: t(appearance.title), reason: t(appearance.reason) };
}

/** As `getTopicAppearance`, with a title for `movableFiles` that names the mounted card or drive. */
export function useTopicAppearance(topic: { kind: SuggestionKind }) {
  const card = useTargetCard();
  const appearance = getTopicAppearance(topic);
  return card && topic.kind === 'movableFiles'
    ? { ...appearance, title: getCardMoveLabel(card) }
    : appearance;
}

export function describeItemCount({
  itemCount: count,
  apps,
}: Pick<Suggestion, 'itemCount' | 'apps'>): string {
  return apps ? plural(count, { one: '# app', other: '# apps' }) : formatFileCount(count);
}

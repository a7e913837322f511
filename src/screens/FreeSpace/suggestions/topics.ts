import type { SuggestionTopic } from './suggestion';

export const JUNK_TOPIC: SuggestionTopic = {
  kind: 'junk',
  title: 'Junk',
  reason: 'Leftovers that apps no longer need',
  icon: 'broom',
  accent: 'green',
};

export const DUPLICATES_TOPIC: SuggestionTopic = {
  kind: 'duplicates',
  title: 'Duplicates',
  reason: 'Exact copies; one of each stays',
  icon: 'content-copy',
  accent: 'purple',
};

export const TRASH_TOPIC: SuggestionTopic = {
  kind: 'trash',
  title: 'Trash',
  reason: 'Deleted, but still taking space',
  icon: 'trash-can-outline',
  accent: 'gray',
};

export const UNFINISHED_DOWNLOADS_TOPIC: SuggestionTopic = {
  kind: 'unfinishedDownloads',
  title: 'Unfinished downloads',
  reason: 'Stopped over a week ago',
  icon: 'download-off-outline',
  accent: 'amber',
};

export const UNUSED_APPS_TOPIC: SuggestionTopic = {
  kind: 'unusedApps',
  title: 'Unused apps',
  reason: 'Not opened for 90 days',
  icon: 'view-grid-outline',
  accent: 'orange',
};

export const OLD_SCREENSHOTS_TOPIC: SuggestionTopic = {
  kind: 'oldScreenshots',
  title: 'Old screenshots',
  reason: 'Taken over 90 days ago',
  icon: 'cellphone-screenshot',
  accent: 'blue',
  isVisual: true,
};

export const OLD_DOWNLOADS_TOPIC: SuggestionTopic = {
  kind: 'oldDownloads',
  title: 'Old downloads',
  reason: 'In Download, unchanged for 90 days',
  icon: 'download-outline',
  accent: 'teal',
};

export const COMPRESSIBLE_VIDEOS_TOPIC: SuggestionTopic = {
  kind: 'compressibleVideos',
  title: 'Videos to compress',
  reason: 'Saved if you replace them at 720p',
  icon: 'arrow-collapse',
  accent: 'purple',
  isVisual: true,
};

export const LARGE_FILES_TOPIC: SuggestionTopic = {
  kind: 'largeFiles',
  title: 'Large old files',
  reason: 'Unchanged for 90 days',
  icon: 'archive-clock-outline',
  accent: 'pink',
};

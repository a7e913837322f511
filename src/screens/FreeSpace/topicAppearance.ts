import type { Appearance } from '../../components/storage/categoryAppearance';
import type {
  ChatApp,
  ChatTopic,
  GeneralTopic,
  SuggestionTopic,
} from '../../domain/suggestions/suggestion';

/** `title` is unique among the topics. */
interface TopicAppearance extends Appearance {
  reason: string;
  /** Its files are photos or videos, so the review opens as a grid. */
  isVisual?: boolean;
}

const GENERAL_APPEARANCE: Record<GeneralTopic['kind'], TopicAppearance> = {
  junk: {
    title: 'Junk',
    reason: 'Leftovers that apps no longer need',
    icon: 'broom',
    accent: 'green',
  },
  duplicates: {
    title: 'Duplicates',
    reason: 'Exact copies; one of each stays',
    icon: 'content-copy',
    accent: 'purple',
  },
  trash: {
    title: 'Trash',
    reason: 'Deleted, but still taking space',
    icon: 'trash-can-outline',
    accent: 'gray',
  },
  unfinishedDownloads: {
    title: 'Unfinished downloads',
    reason: 'Stopped over a week ago',
    icon: 'download-off-outline',
    accent: 'amber',
  },
  unusedApps: {
    title: 'Unused apps',
    reason: 'Not opened for 90 days',
    icon: 'view-grid-outline',
    accent: 'orange',
  },
  oldScreenshots: {
    title: 'Old screenshots',
    reason: 'Taken over 90 days ago',
    icon: 'cellphone-screenshot',
    accent: 'blue',
    isVisual: true,
  },
  oldDownloads: {
    title: 'Old downloads',
    reason: 'In Download, unchanged for 90 days',
    icon: 'download-outline',
    accent: 'teal',
  },
  compressibleVideos: {
    title: 'Videos to compress',
    reason: 'Saved if you replace them at 720p',
    icon: 'arrow-collapse',
    accent: 'purple',
    isVisual: true,
  },
  largeFiles: {
    title: 'Large old files',
    reason: 'Unchanged for 90 days',
    icon: 'archive-clock-outline',
    accent: 'pink',
  },
};

const CHAT_APP_APPEARANCE: Record<ChatApp, Appearance> = {
  whatsApp: { title: 'WhatsApp', icon: 'whatsapp', accent: 'green' },
  whatsAppBusiness: { title: 'WhatsApp Business', icon: 'whatsapp', accent: 'green' },
  telegram: { title: 'Telegram', icon: 'send-outline', accent: 'blue' },
};

function getChatAppearance({ chatApp, mediaType, direction }: ChatTopic): TopicAppearance {
  const app = CHAT_APP_APPEARANCE[chatApp];
  return {
    ...app,
    title: [app.title, mediaType, direction].filter(Boolean).join(' '),
    reason: direction === 'sent' ? "The chat's copies of what you sent" : 'Saved from your chats',
    isVisual: mediaType === 'photos' || mediaType === 'videos',
  };
}

export function getTopicAppearance(topic: SuggestionTopic): TopicAppearance {
  return 'chatApp' in topic ? getChatAppearance(topic) : GENERAL_APPEARANCE[topic.kind];
}

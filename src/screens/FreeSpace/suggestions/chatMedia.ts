import type { SuggestionTopic } from './suggestion';
import type { Appearance } from '../../../components/categoryAppearance';
import type { FileCategory } from '../../../utils/fileCategories';

type TopicsByCategory = Partial<Record<FileCategory, SuggestionTopic>>;

const WHATSAPP: Appearance = { title: 'WhatsApp', icon: 'whatsapp', accent: 'green' };
const WHATSAPP_BUSINESS: Appearance = { ...WHATSAPP, title: 'WhatsApp Business' };
const TELEGRAM: Appearance = { title: 'Telegram', icon: 'send-outline', accent: 'blue' };

/** Has no topic for the category `other`, which is where databases fall. */
function createTopics(app: Appearance, direction?: 'sent' | 'received'): TopicsByCategory {
  function createTopic(typeName: string): SuggestionTopic {
    const title = [app.title, typeName, direction].filter(Boolean).join(' ');
    return direction === 'sent'
      ? { ...app, title, kind: 'sentChatMedia', reason: "The chat's copies of what you sent" }
      : { ...app, title, kind: 'chatMedia', reason: 'Saved from your chats' };
  }
  const documents = createTopic('files');
  return {
    images: { ...createTopic('photos'), isVisual: true },
    videos: { ...createTopic('videos'), isVisual: true },
    audio: createTopic('audio'),
    documents,
    archives: documents,
    apks: documents,
  };
}

const CHAT_APPS = [
  {
    mediaPathPattern: /^(android\/media\/com\.whatsapp\/)?whatsapp\/(accounts\/\w+\/)?media\//,
    sentTopics: createTopics(WHATSAPP, 'sent'),
    topics: createTopics(WHATSAPP, 'received'),
  },
  {
    mediaPathPattern:
      /^(android\/media\/com\.whatsapp\.w4b\/)?whatsapp business\/(accounts\/\w+\/)?media\//,
    sentTopics: createTopics(WHATSAPP_BUSINESS, 'sent'),
    topics: createTopics(WHATSAPP_BUSINESS, 'received'),
  },
  {
    // Telegram stores sent and received media together.
    mediaPathPattern:
      /^((android\/media\/org\.telegram\.[\w.]+|pictures|movies|music|download)\/)?telegram\//,
    topics: createTopics(TELEGRAM),
  },
];

/** `relativePath` is lowercase. The result is empty outside a chat app's media directories. */
export function getChatTopics(relativePath: string): TopicsByCategory {
  const directoryPath = `${relativePath}/`;
  const chatApp = CHAT_APPS.find(({ mediaPathPattern }) => mediaPathPattern.test(directoryPath));
  if (chatApp?.sentTopics && directoryPath.includes('/sent/')) {
    return chatApp.sentTopics;
  }
  return chatApp?.topics ?? {};
}

import type { ChatApp, ChatMediaType, ChatTopic } from './suggestion';
import type { FileCategory } from '../../utils/fileCategories';

type TopicsByCategory = Partial<Record<FileCategory, ChatTopic>>;

/** Has no topic for the category `other`, which is where databases fall. */
function createTopics(chatApp: ChatApp, direction?: ChatTopic['direction']): TopicsByCategory {
  const kind = direction === 'sent' ? 'sentChatMedia' : 'chatMedia';
  function createTopic(mediaType: ChatMediaType): ChatTopic {
    return { kind, chatApp, mediaType, direction };
  }
  const filesTopic = createTopic('files');
  return {
    images: createTopic('photos'),
    videos: createTopic('videos'),
    audio: createTopic('audio'),
    documents: filesTopic,
    archives: filesTopic,
    apks: filesTopic,
  };
}

const CHAT_APPS = [
  {
    mediaPathPattern: /^(android\/media\/com\.whatsapp\/)?whatsapp\/(accounts\/\w+\/)?media\//,
    sentTopics: createTopics('whatsApp', 'sent'),
    topics: createTopics('whatsApp', 'received'),
  },
  {
    mediaPathPattern:
      /^(android\/media\/com\.whatsapp\.w4b\/)?whatsapp business\/(accounts\/\w+\/)?media\//,
    sentTopics: createTopics('whatsAppBusiness', 'sent'),
    topics: createTopics('whatsAppBusiness', 'received'),
  },
  {
    // Telegram stores sent and received media together.
    mediaPathPattern:
      /^((android\/media\/org\.telegram\.[\w.]+|pictures|movies|music|download)\/)?telegram\//,
    topics: createTopics('telegram'),
  },
];

function findChatApp(relativePath: string) {
  return CHAT_APPS.find(({ mediaPathPattern }) => mediaPathPattern.test(`${relativePath}/`));
}

/** `relativePath` is lowercase. */
export function isChatMediaDirectory(relativePath: string): boolean {
  return findChatApp(relativePath) !== undefined;
}

/** `relativePath` is lowercase. The result is empty outside a chat app's media directories. */
export function getChatTopics(relativePath: string): TopicsByCategory {
  const chatApp = findChatApp(relativePath);
  if (chatApp?.sentTopics && `${relativePath}/`.includes('/sent/')) {
    return chatApp.sentTopics;
  }
  return chatApp?.topics ?? {};
}

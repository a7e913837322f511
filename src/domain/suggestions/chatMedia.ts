export const CHAT_APPS = [
  'whatsApp',
  'whatsAppBusiness',
  'telegram',
  'viber',
  'messenger',
  'line',
  'weChat',
] as const;

export type ChatApp = (typeof CHAT_APPS)[number];

export interface ChatSource {
  app: ChatApp;
  /** False also for an app that stores sent and received media together. */
  isSent: boolean;
}

// Each pattern matches the start of a directory key: see `getDirectoryKey`.
const WHATSAPP = /^(android\/media\/com\.whatsapp\/)?whatsapp\/(accounts\/\w+\/)?/;
const BUSINESS = /^(android\/media\/com\.whatsapp\.w4b\/)?whatsapp business\/(accounts\/\w+\/)?/;

/** Returns a pattern for `subdirectory` of an account's directory in one of `apps`. */
export function createWhatsAppPattern(subdirectory: RegExp, apps = [WHATSAPP, BUSINESS]): RegExp {
  return new RegExp(`(${apps.map(({ source }) => source).join('|')})(${subdirectory.source})/`);
}

const MEDIA_DIRECTORY_PATTERNS: Record<ChatApp, RegExp> = {
  whatsApp: createWhatsAppPattern(/media/, [WHATSAPP]),
  whatsAppBusiness: createWhatsAppPattern(/media/, [BUSINESS]),
  telegram:
    /^((android\/media\/org\.telegram\.[\w.]+|pictures|movies|music|download)\/)?telegram\//,
  viber: /^(pictures|movies)\/viber\//,
  messenger: /^(pictures|movies)\/messenger\//,
  line: /^(pictures|movies)\/line\//,
  weChat: /^(pictures|movies)\/weixin\//,
};

export const CHAT_MEDIA_PATTERN = new RegExp(
  CHAT_APPS.map((app) => MEDIA_DIRECTORY_PATTERNS[app].source).join('|'),
);
export const CHAT_DOCUMENTS_PATTERN = new RegExp(`(${CHAT_MEDIA_PATTERN.source})[^/]*documents/`);

/** Returns undefined outside a chat app's media directories. */
export function getChatSource(directoryKey: string): ChatSource | undefined {
  const app = CHAT_APPS.find((chatApp) => MEDIA_DIRECTORY_PATTERNS[chatApp].test(directoryKey));
  return app && { app, isSent: directoryKey.includes('/sent/') };
}

import type { NotificationRecord } from './notificationRecord';
import type { MuteRule, NotificationPort } from '../../ports/notifications';
import { createTimeSlicer } from '../../utils/timeSlicer';

export const MAX_KEYWORD_COUNT = 30;
export const MAX_KEYWORD_LENGTH = 100;

const PREVIEW_BATCH_SIZE = 500;
/** A line break, or a Latin, Arabic or East Asian comma. */
const KEYWORD_SEPARATOR_PATTERN = /[\n,،，、]/;

/** Both lists have the latest record first. */
interface MutePreview {
  mutedRecords: NotificationRecord[];
  allowedRecords: NotificationRecord[];
}

export function parseKeywords(text: string): string[] {
  const keywords = text.split(KEYWORD_SEPARATOR_PATTERN).map((keyword) => keyword.trim());
  return [...new Set(keywords)].filter((keyword) => keyword !== '');
}

export function exceedsKeywordLimits(keywords: readonly string[]): boolean {
  return (
    keywords.length > MAX_KEYWORD_COUNT ||
    keywords.some((keyword) => keyword.length > MAX_KEYWORD_LENGTH)
  );
}

/** Splits the records of the rule's app by what the listener service would do with them. */
export async function previewMuteRule(
  notifications: NotificationPort,
  rule: MuteRule,
  history: readonly NotificationRecord[],
  signal?: AbortSignal,
): Promise<MutePreview> {
  const records = history.filter(({ packageName }) => packageName === rule.packageName).reverse();
  const preview: MutePreview = { mutedRecords: [], allowedRecords: [] };
  const timeSlicer = createTimeSlicer(signal);
  for (let offset = 0; offset < records.length; offset += PREVIEW_BATCH_SIZE) {
    const batch = records.slice(offset, offset + PREVIEW_BATCH_SIZE);
    const muteFlags = await notifications.evaluateMuteRule(rule, batch);
    batch.forEach((record, index) => {
      const isMuted = muteFlags[index] && !record.isMuteExempt;
      (isMuted ? preview.mutedRecords : preview.allowedRecords).push(record);
    });
    await timeSlicer.yieldIfExpired();
  }
  return preview;
}

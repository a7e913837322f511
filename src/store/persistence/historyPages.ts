import { shallowEqual } from 'react-redux';

import { STORED_FORMATS } from './storedFormats';
import { getBackupKey, getFormatVersion, readRow, type RowResult, writeRow } from './storedRow';
import type { NotificationRecord } from '../../domain/notifications/notificationRecord';
import type { KeyValueStoragePort } from '../../ports/keyValueStorage';
import { appendToGroup } from '../../utils/grouping';
import { MB } from '../../utils/units';
import { countUtf8Bytes } from '../../utils/utf8';

const FORMAT = STORED_FORMATS.notificationHistory;
const RECORDS_PER_PAGE = 100;
const PAGE_COUNT = 100;
/** Leaves 2 MB of Android's 6 MB to the other collections. */
const MAX_HISTORY_BYTES = 4 * MB;

/** A ring buffer: page number `n` is stored under the key at index `n % PAGE_COUNT`. */
const PAGE_KEYS = Array.from({ length: PAGE_COUNT }, (_, index) => `notificationHistory:${index}`);

interface Page {
  records: NotificationRecord[];
  text: string;
  sizeBytes: number;
}

function createPage(records: NotificationRecord[], storedText?: string): Page {
  const text = storedText ?? JSON.stringify({ version: getFormatVersion(FORMAT), records });
  return { records, text, sizeBytes: countUtf8Bytes(text) };
}

/** Returns the page numbers with their records, newest page first. */
function groupByPageNumber(records: readonly NotificationRecord[]) {
  const recordsByPageNumber = new Map<number, NotificationRecord[]>();
  for (const record of records) {
    appendToGroup(recordsByPageNumber, Math.floor(record.id / RECORDS_PER_PAGE), record);
  }
  return [...recordsByPageNumber].reverse();
}

/** Returns the newest pages within both caps, oldest first. Unchanged pages keep their identity. */
function paginateRecords(records: readonly NotificationRecord[], storedPages: Map<string, Page>) {
  const groups = groupByPageNumber(records);
  const entries: [string, Page][] = [];
  let totalBytes = 0;
  for (const [pageNumber, pageRecords] of groups) {
    const [newestPageNumber] = groups[0];
    const key = PAGE_KEYS[pageNumber % PAGE_COUNT];
    const storedPage = storedPages.get(key);
    const isUnchanged = storedPage && shallowEqual(storedPage.records, pageRecords);
    const page = isUnchanged ? storedPage : createPage(pageRecords);
    totalBytes += page.sizeBytes;
    if (totalBytes > MAX_HISTORY_BYTES || pageNumber <= newestPageNumber - PAGE_COUNT) {
      break;
    }
    entries.unshift([key, page]);
  }
  return new Map(entries);
}

/** The notification history in storage. Its calls must not overlap. */
export function createHistoryPages(storage: KeyValueStoragePort) {
  const storedPages = new Map<string, Page>();
  let isLoaded = false;

  async function writePage(key: string, page: Page): Promise<void> {
    await writeRow(storage, key, page.text);
    storedPages.set(key, page);
  }

  async function removePage(key: string): Promise<void> {
    await storage.removeItem(key);
    storedPages.delete(key);
  }

  return {
    /** Reads the pages unless an earlier call has. Only `loaded` and `corrupt` permit a write. */
    async loadPages(): Promise<RowResult['status']> {
      let status: RowResult['status'] = 'loaded';
      for (const key of isLoaded ? [] : PAGE_KEYS) {
        const row = await readRow(storage, key, FORMAT);
        if (!('fields' in row)) {
          return row.status;
        }
        const records = (row.fields.records ?? []) as NotificationRecord[];
        if (row.status === 'corrupt') {
          status = 'corrupt';
          await writePage(key, createPage(records));
        } else if (row.text !== null) {
          storedPages.set(key, createPage(records, row.text));
        }
      }
      isLoaded = true;
      return status;
    },

    /** Returns the stored records in ascending order of id. */
    getRecords(): NotificationRecord[] {
      return [...storedPages.values()]
        .map((page) => page.records)
        .filter((records) => records.length > 0)
        .sort(([first], [second]) => first.id - second.id)
        .flat();
    },

    /** Writes only the changed pages. Removals come first, so that they free space. */
    async saveRecords(records: readonly NotificationRecord[]): Promise<void> {
      const pages = paginateRecords(records, storedPages);
      for (const key of [...storedPages.keys()].filter((storedKey) => !pages.has(storedKey))) {
        await removePage(key);
      }
      for (const [key, page] of pages) {
        if (page !== storedPages.get(key)) {
          await writePage(key, page);
        }
      }
    },

    /** Also removes unreadable pages and the backups of corrupt ones. */
    async clearPages(): Promise<void> {
      for (const key of PAGE_KEYS) {
        await removePage(key);
        await storage.removeItem(getBackupKey(key));
      }
      isLoaded = true;
    },
  };
}

export type HistoryPages = ReturnType<typeof createHistoryPages>;

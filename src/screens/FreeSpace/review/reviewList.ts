import { listMonths, type MonthGroup } from '../../../domain/storage/months';
import type { ChatApp } from '../../../domain/suggestions/chatMedia';
import { isKeptCopy, isSelectedByAll } from '../../../domain/suggestions/duplicatePolicy';
import type { SuggestedFile } from '../../../domain/suggestions/suggestion';
import type { StorageEntry } from '../../../ports/fileSystem';
import {
  type FileCategory,
  getFileCategory,
  mapFileCategories,
} from '../../../utils/fileCategories';
import { appendToGroup } from '../../../utils/grouping';
import { getBaseName } from '../../../utils/paths';
import { sortInSlices } from '../../../utils/sortInSlices';
import { createTimeSlicer } from '../../../utils/timeSlicer';
import { DAY_MS } from '../../../utils/units';

/** The files of one chat app, or those that the user sent in any. */
export type ChatFilter = ChatApp | 'sent';

/** A null field matches every file. */
export interface ReviewFilter {
  chatSource: ChatFilter | null;
  category: FileCategory | null;
  minAgeDays: number | null;
}

export const NO_FILTER: ReviewFilter = { chatSource: null, category: null, minAgeDays: null };

export interface ReviewList {
  /** Largest first, or in the order of `sets`. */
  visibleFiles: SuggestedFile[];
  /** Each has a kept copy, whatever the filter, and then the visible files that rely on it. */
  sets: SuggestedFile[][];
  /** `visibleFiles` without the kept copies. Nothing else can be deleted. */
  selectableFiles: SuggestedFile[];
  selectableBytes: number;
  /** `selectableFiles`, newest first. */
  months: MonthGroup<SuggestedFile>[];
  /** The subset of `selectableFiles` that "All" selects. */
  selectAllFiles: SuggestedFile[];
  /** Counts the selectable files that match the other filters. */
  countsByCategory: Record<FileCategory, number>;
  /** The values of `chatSource` that match any file. */
  chatSources: Set<ChatFilter>;
}

function listChatSources({ chat }: SuggestedFile): ChatFilter[] {
  if (!chat) {
    return [];
  }
  return chat.isSent ? [chat.app, 'sent'] : [chat.app];
}

/** True for duplicates and for similar photos, which come in an order of their own. */
export function hasSets(files: readonly SuggestedFile[]): boolean {
  return files.at(0)?.keptCopy !== undefined;
}

export async function createReviewList(
  files: SuggestedFile[],
  filter: ReviewFilter,
  signal?: AbortSignal,
): Promise<ReviewList> {
  const slicer = createTimeSlicer(signal);
  const cutoffMs = filter.minAgeDays === null ? Infinity : Date.now() - filter.minAgeDays * DAY_MS;
  const list: Omit<ReviewList, 'months'> = {
    visibleFiles: [],
    sets: [],
    selectableFiles: [],
    selectableBytes: 0,
    selectAllFiles: [],
    countsByCategory: mapFileCategories(() => 0),
    chatSources: new Set(),
  };
  const sortedFiles = hasSets(files)
    ? files
    : await sortInSlices(files, (left, right) => right.sizeBytes - left.sizeBytes, slicer);
  const filesByKeptCopy = new Map<StorageEntry | undefined, SuggestedFile[]>();

  await slicer.forEach(sortedFiles, (file) => {
    const chatSources = listChatSources(file);
    chatSources.forEach((source) => list.chatSources.add(source));
    const isOtherSource = filter.chatSource && !chatSources.includes(filter.chatSource);
    if (isKeptCopy(file) || file.modifiedMs > cutoffMs || isOtherSource) {
      return;
    }
    const category = getFileCategory(getBaseName(file.path));
    list.countsByCategory[category] += 1;
    if (filter.category === null || filter.category === category) {
      list.selectableFiles.push(file);
      list.selectableBytes += file.sizeBytes;
      appendToGroup(filesByKeptCopy, file.keptCopy, file);
      if (isSelectedByAll(file)) {
        list.selectAllFiles.push(file);
      }
    }
  });
  list.visibleFiles = filesByKeptCopy.get(undefined) ?? [];
  await slicer.forEach(sortedFiles, (file) => {
    const extraFiles = isKeptCopy(file) && filesByKeptCopy.get(file.keptCopy);
    if (extraFiles) {
      const setFiles = [file].concat(extraFiles);
      list.sets.push(setFiles);
      setFiles.forEach((setFile) => list.visibleFiles.push(setFile));
    }
  });
  return { ...list, months: await listMonths(list.selectableFiles, slicer) };
}

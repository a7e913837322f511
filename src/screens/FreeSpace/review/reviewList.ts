import type { SuggestedFile } from '../../../domain/suggestions/suggestion';
import {
  type FileCategory,
  getFileCategory,
  mapFileCategories,
} from '../../../utils/fileCategories';
import { getBaseName } from '../../../utils/paths';
import { createTimeSlicer } from '../../../utils/timeSlicer';
import { DAY_MS } from '../../../utils/units';

/** A null field matches every file. */
export interface ReviewFilter {
  category: FileCategory | null;
  minAgeDays: number | null;
}

export const NO_FILTER: ReviewFilter = { category: null, minAgeDays: null };

export interface ReviewList {
  /** Largest first. The copies of a duplicate group are adjacent. */
  visibleFiles: SuggestedFile[];
  /** `visibleFiles` without the kept copies. Nothing else can be deleted. */
  selectableFiles: SuggestedFile[];
  /** Counts the selectable files that match the age filter. */
  countsByCategory: Record<FileCategory, number>;
}

export function isKeptCopy(file: SuggestedFile): boolean {
  return file.keptCopy?.path === file.path;
}

export async function createReviewList(
  files: SuggestedFile[],
  filter: ReviewFilter,
  signal?: AbortSignal,
): Promise<ReviewList> {
  const slicer = createTimeSlicer(signal);
  const cutoffMs = filter.minAgeDays === null ? Infinity : Date.now() - filter.minAgeDays * DAY_MS;
  const list: ReviewList = {
    visibleFiles: [],
    selectableFiles: [],
    countsByCategory: mapFileCategories(() => 0),
  };
  const sortedFiles = [...files].sort((left, right) => right.sizeBytes - left.sizeBytes);

  await slicer.forEach(sortedFiles, (file) => {
    if (file.modifiedMs > cutoffMs) {
      return;
    }
    const category = getFileCategory(getBaseName(file.path));
    const isVisible = filter.category === null || filter.category === category;
    if (isVisible) {
      list.visibleFiles.push(file);
    }
    if (isKeptCopy(file)) {
      return;
    }
    list.countsByCategory[category] += 1;
    if (isVisible) {
      list.selectableFiles.push(file);
    }
  });
  return list;
}

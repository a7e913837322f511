import type { GrowthFilter, StackRoutes } from '../../../routes';
import type { FileCategory } from '../../../utils/fileCategories';
import { getBaseName, getParentPath } from '../../../utils/paths';
import type { SortOrder } from '../../../utils/sortOrder';

export type SortKey = 'name' | 'size' | 'date';

export const NAME_ORDER: SortOrder<SortKey> = { key: 'name', direction: 'ascending' };
export const SIZE_ORDER: SortOrder<SortKey> = { key: 'size', direction: 'descending' };
export const DATE_ORDER: SortOrder<SortKey> = { key: 'date', direction: 'descending' };

/** What the browser lists. `category`, `growth` and `query` filter all that is below `directoryPath`. */
export interface BrowserView {
  directoryPath: string;
  category?: FileCategory;
  growth?: GrowthFilter;
  query: string;
  order: SortOrder<SortKey>;
  /** Until the user chooses, photos and videos are a grid. A search is always a list. */
  layout?: 'list' | 'grid';
  showsHidden: boolean;
  /** The file that another tool asked to show. Sorting or opening a directory clears it. */
  revealedPath?: string;
}

export function isHiddenName(name: string): boolean {
  return name[0] === '.';
}

export function isSearchView(view: BrowserView): boolean {
  return view.query.trim() !== '';
}

/** True for the files behind one row of Storage, which are listed without any directory. */
export function isFilesOnlyView(view: BrowserView): boolean {
  return view.category !== undefined || view.growth !== undefined;
}

/** A filtered view reads the index; any other reads the listing of its directory. */
export function isFilteredView(view: BrowserView): boolean {
  return isFilesOnlyView(view) || isSearchView(view);
}

export function createInitialView(
  rootPath: string,
  { category, growth, revealedPath }: StackRoutes['Files'] = {},
): BrowserView {
  const rootView: BrowserView = {
    directoryPath: rootPath,
    query: '',
    order: NAME_ORDER,
    showsHidden: false,
  };
  if (revealedPath) {
    const directoryPath = getParentPath(revealedPath);
    const showsHidden = isHiddenName(getBaseName(revealedPath));
    return {
      ...rootView,
      directoryPath,
      order: SIZE_ORDER,
      layout: 'list',
      showsHidden,
      revealedPath,
    };
  }
  // The storage overview counts hidden files, and the totals must agree.
  if (growth) {
    const { directoryPath } = growth;
    return { ...rootView, directoryPath, growth, order: SIZE_ORDER, showsHidden: true };
  }
  return category ? { ...rootView, category, order: SIZE_ORDER, showsHidden: true } : rootView;
}

/** A chosen grid does not carry over, because the next directory can hold anything. */
export function enterDirectory(
  { order, layout, showsHidden }: BrowserView,
  directoryPath: string,
): BrowserView {
  return {
    directoryPath,
    query: '',
    order,
    layout: layout === 'list' ? 'list' : undefined,
    showsHidden,
  };
}

/** A grid is grouped by month, so any order but that of the date changes it to a list. */
export function changeOrder(view: BrowserView, order: SortOrder<SortKey>): BrowserView {
  const layout = order.key === 'date' ? view.layout : 'list';
  return { ...view, order, layout, revealedPath: undefined };
}

export function getGridOrder({ order }: BrowserView): SortOrder<SortKey> {
  return order.key === 'date' ? order : DATE_ORDER;
}

/** The view that the back button leads to, or null if it leaves the screen. */
export function getBackView(view: BrowserView, rootPath: string): BrowserView | null {
  if (view.query !== '') {
    return { ...view, query: '' };
  }
  const isStartView = view.directoryPath === rootPath || view.revealedPath || view.growth;
  return isStartView ? null : enterDirectory(view, getParentPath(view.directoryPath));
}

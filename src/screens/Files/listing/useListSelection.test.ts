import { act, renderHook } from '@testing-library/react-native';

import { createInitialView } from './browserView';
import { useListSelection } from './useListSelection';
import { createFileEntry, ROOT_PATH } from '../../../../test/fakes/fileTree';
import { isSelected } from '../../../domain/storage/selection';

const shownFile = createFileEntry({ path: 'shown.jpg' });
const laterFile = createFileEntry({ path: 'later.jpg' });
const view = createInitialView(ROOT_PATH);
const shownList = { view, entries: [shownFile] };
const laterList = { view, entries: [shownFile, laterFile] };

function selectAllBeforeListGrows() {
  const { result, rerender } = renderHook(useListSelection, { initialProps: shownList });
  act(() => result.current.toggleAll());
  rerender(laterList);
  return result;
}

describe('useListSelection', () => {
  it('holds back a newer list during a selection', () => {
    const result = selectAllBeforeListGrows();

    expect(result.current.shownList).toBe(shownList);
  });

  it('does not carry select-all into the next list', () => {
    const result = selectAllBeforeListGrows();

    act(() => result.current.toggleEntry(shownFile));

    expect(result.current.shownList).toBe(laterList);
    expect(isSelected(result.current.selection, laterFile)).toBe(false);
  });
});

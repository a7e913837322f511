import {
  EMPTY_SELECTION,
  FULL_SELECTION,
  getSelectedEntries,
  getSelectionTotals,
  toggleEntry,
} from './selection';
import { createFileEntry } from '../../../test/fakes/fileTree';

const files = [10, 10, 5].map((sizeBytes, index) =>
  createFileEntry({ path: `${index}.jpg`, sizeBytes }),
);

describe('selection', () => {
  it('does not count another entry of the toggled size', () => {
    const selection = toggleEntry(EMPTY_SELECTION, files[0]);

    expect(getSelectionTotals(selection, files)).toEqual({ count: 1, sizeBytes: 10 });
  });

  it('subtracts an entry that is toggled after selecting all', () => {
    const selection = toggleEntry(FULL_SELECTION, files[0]);

    expect(getSelectionTotals(selection, files)).toEqual({ count: 2, sizeBytes: 15 });
  });

  it('restores an entry that is toggled twice', () => {
    const selection = toggleEntry(toggleEntry(FULL_SELECTION, files[0]), files[0]);

    expect(getSelectedEntries(selection, files)).toEqual(files);
  });
});

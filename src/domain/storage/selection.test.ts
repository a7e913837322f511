import * as fc from 'fast-check';

import {
  createSelectedPathRule,
  createSelection,
  getSelectedEntries,
  getSelectionState,
  getSelectionTotals,
  isSelected,
  removeEntry,
  SELECT_ALL,
  SELECT_NONE,
  selectEntries,
  toggleEntry,
} from './selection';
import { sumSizes } from './storageIndex';
import { createFileEntry } from '../../../test/fakes/fileTree';

const files = ['may', 'may', 'june', 'june'].map((month, index) => ({
  ...createFileEntry({ path: `${index}.jpg`, sizeBytes: 10 ** index }),
  month,
}));

function selectByMonth(rule) {
  return createSelection(files, rule, (file) => file.month);
}

describe('selection', () => {
  it('subtracts an entry that is toggled after selecting all', () => {
    const selection = toggleEntry(createSelection(files, SELECT_ALL), files[1]);

    expect(getSelectionTotals(selection)).toEqual({ count: 3, sizeBytes: 1101 });
  });

  it('selects a group and keeps the selection in the others', () => {
    const selection = toggleEntry(selectByMonth(SELECT_NONE), files[0]);

    expect(getSelectedEntries(selectEntries(selection, SELECT_ALL, 'june'))).toEqual([
      files[0],
      files[2],
      files[3],
    ]);
  });

  it('totals one group', () => {
    expect(getSelectionTotals(selectByMonth(SELECT_ALL), 'may')).toEqual({
      count: 2,
      sizeBytes: 11,
    });
  });

  it.each([
    ['may', false],
    ['june', true],
    [undefined, 'mixed'],
    ['july', false],
  ])(
    'gives the groupKey %s the state %s while only June is selected',
    (groupKey, expectedState) => {
      const selection = selectEntries(selectByMonth(SELECT_ALL), SELECT_NONE, 'may');

      expect(getSelectionState(selection, groupKey)).toBe(expectedState);
    },
  );

  it('does not extend to an entry that joins the list', () => {
    const rule = createSelectedPathRule(createSelection([{ ...files[0] }], SELECT_ALL));

    const selection = createSelection(files, rule);

    expect(getSelectedEntries(selection)).toEqual([files[0]]);
  });

  it('deselects a removed entry', () => {
    const selection = removeEntry(selectByMonth(SELECT_ALL), files[0]);

    expect(getSelectedEntries(selection, 'may')).toEqual([files[1]]);
    expect(getSelectionState(selection, 'may')).toBe(true);
  });

  it('does not select a removed entry with its group', () => {
    const selection = removeEntry(selectByMonth(SELECT_NONE), files[0]);

    expect(getSelectedEntries(selectEntries(selection, SELECT_ALL, 'may'))).toEqual([files[1]]);
  });

  it('reads no other entry for a toggle and its totals', () => {
    const rule = jest.fn(SELECT_ALL);
    const selection = createSelection(files, rule);
    rule.mockClear();

    getSelectionTotals(toggleEntry(selection, files[0]));

    expect(rule.mock.calls).toEqual([[files[0]]]);
  });

  it('agrees with a plain list after any sequence of changes', () => {
    const change = fc.record({
      file: fc.constantFrom(...files),
      groupRule: fc.option(fc.constantFrom(SELECT_ALL, SELECT_NONE), { freq: 2 }),
    });

    const property = fc.property(fc.array(change), (changes) => {
      let selection = selectByMonth(SELECT_NONE);
      let expectedFiles = [];
      for (const { file, groupRule } of changes) {
        if (groupRule) {
          selection = selectEntries(selection, groupRule, file.month);
          expectedFiles = files.filter((other) =>
            other.month === file.month ? groupRule() : expectedFiles.includes(other),
          );
        } else {
          selection = toggleEntry(selection, file);
          expectedFiles = files.filter(
            (other) => expectedFiles.includes(other) !== (other === file),
          );
        }
      }

      expect(files.filter((file) => isSelected(selection, file))).toEqual(expectedFiles);
      expect(new Set(getSelectedEntries(selection))).toEqual(new Set(expectedFiles));
      expect(getSelectionTotals(selection)).toEqual({
        count: expectedFiles.length,
        sizeBytes: sumSizes(expectedFiles),
      });
    });

    fc.assert(property, { seed: 1 });
  });
});

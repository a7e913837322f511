import { createMonthSelection, groupByMonth } from './months';
import { getSelectedEntries, SELECT_NONE, toggleAllEntries, toggleEntry } from './selection';
import { createTimeSlicer } from '../../utils/timeSlicer';

function createFile(localTime) {
  return { path: `/${localTime}`, type: 'file', sizeBytes: 10, modifiedMs: Date.parse(localTime) };
}

const files = [
  '2026-01-31T23:59:59.999',
  '2026-01-01T00:00:00',
  '2025-12-31T23:59:59.999',
  '2024-12-10T12:00:00',
].map(createFile);

describe('groupByMonth', () => {
  it('splits at local midnight, and keeps the same month of two years apart', async () => {
    expect(await groupByMonth(files, createTimeSlicer())).toMatchObject([
      { files: [files[0], files[1]], sizeBytes: 20 },
      { files: [files[2]] },
      { files: [files[3]] },
    ]);
  });
});

describe('createMonthSelection', () => {
  it('selects one month, except for a file that is then toggled', async () => {
    const months = await groupByMonth(files, createTimeSlicer());

    const selection = toggleAllEntries(createMonthSelection(months, SELECT_NONE), months[0].key);

    expect(getSelectedEntries(toggleEntry(selection, files[0]))).toEqual([files[1]]);
  });

  it('does not select a directory with the month of its modification', async () => {
    const months = await groupByMonth([files[0]], createTimeSlicer());
    const directory = { ...files[1], type: 'directory' };
    const selection = createMonthSelection(months, SELECT_NONE, [directory]);

    expect(getSelectedEntries(toggleAllEntries(selection, months[0].key))).toEqual([files[0]]);
  });
});

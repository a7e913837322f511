import { screen } from '@testing-library/react-native';

import { createFileEntry } from '../../../test/fakes/fileTree';
import { openFiles, selectEntries } from '../../../test/support/fileBrowser';
import { pressCheckbox } from '../../../test/support/renderApp';
import { EntryRow } from '../../components/storage/EntryRow';
import { EntryThumbnail } from '../../components/storage/EntryThumbnail';
import { FileTile } from '../../components/storage/list/FileTile';
import { getBaseName } from '../../utils/paths';

jest.mock('../../components/storage/EntryRow', () => ({
  EntryRow: jest.fn(jest.requireActual('../../components/storage/EntryRow').EntryRow),
}));
jest.mock('../../components/storage/list/FileTile', () => ({
  FileTile: jest.fn(jest.requireActual('../../components/storage/list/FileTile').FileTile),
}));
jest.mock('../../components/storage/EntryThumbnail', () => ({ EntryThumbnail: jest.fn() }));

function createFiles(extension) {
  return Array.from({ length: 20_000 }, (_, index) => ({
    ...createFileEntry({ path: `file${index}.${extension}` }),
    modifiedMs: 0,
  }));
}

function getRenderedNames(Component) {
  return Component.mock.calls.map(([props]) => getBaseName((props.entry ?? props.file).path));
}

beforeEach(() => jest.clearAllMocks());

describe('a directory of 20,000 files', () => {
  it.each([
    ['rows', 'pdf', 50],
    ['tiles', 'jpg', 150],
  ])('renders only the %s near the viewport', async (_description, extension, maxCount) => {
    await openFiles(createFiles(extension));

    await screen.findAllByText('1 KB');

    expect(screen.getByText('20 MB · 20,000 items')).toBeOnTheScreen();
    expect(new Set(getRenderedNames(EntryThumbnail)).size).toBeLessThan(maxCount);
  });

  it('re-renders only the toggled tile', async () => {
    await openFiles(createFiles('jpg'));
    await screen.findAllByText('1 KB');
    FileTile.mockClear();

    await pressCheckbox('file0.jpg, 1 KB');

    expect(getRenderedNames(FileTile)).toEqual(['file0.jpg']);
  });

  it('re-renders only the toggled row and the totals', async () => {
    await openFiles(createFiles('pdf'));
    await selectEntries('file0.pdf', 'file1.pdf');
    EntryRow.mockClear();

    await pressCheckbox('file2.pdf');

    expect(getRenderedNames(EntryRow)).toEqual(['file2.pdf']);
    expect(screen.getByText('3 selected')).toBeOnTheScreen();
    expect(screen.getByText('3 KB')).toBeOnTheScreen();
  });
});

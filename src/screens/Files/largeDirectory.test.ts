import { screen } from '@testing-library/react-native';

import { createFileEntry } from '../../../test/fakes/fileTree';
import { openFiles, selectEntries } from '../../../test/support/fileBrowser';
import { pressCheckbox } from '../../../test/support/renderApp';
import { EntryRow } from '../../components/storage/EntryRow';
import { getBaseName } from '../../utils/paths';

jest.mock('../../components/storage/EntryRow', () => ({
  EntryRow: jest.fn(jest.requireActual('../../components/storage/EntryRow').EntryRow),
}));

const files = Array.from({ length: 20_000 }, (_, index) =>
  createFileEntry({ path: `IMG_${index}.jpg` }),
);

function getRenderedNames() {
  return EntryRow.mock.calls.map(([props]) => getBaseName(props.entry.path));
}

describe('a directory of 20,000 files', () => {
  it('renders only the rows near the viewport', async () => {
    await openFiles(files);

    await screen.findByText('IMG_0.jpg');

    expect(screen.getByText('20 MB · 20,000 items')).toBeOnTheScreen();
    expect(new Set(getRenderedNames()).size).toBeLessThan(50);
  });

  it('re-renders only the toggled row and the totals', async () => {
    await openFiles(files);
    await selectEntries('IMG_0.jpg', 'IMG_1.jpg');
    EntryRow.mockClear();

    await pressCheckbox('IMG_2.jpg');

    expect(getRenderedNames()).toEqual(['IMG_2.jpg']);
    expect(screen.getByText('3 selected')).toBeOnTheScreen();
    expect(screen.getByText('3 KB')).toBeOnTheScreen();
  });
});

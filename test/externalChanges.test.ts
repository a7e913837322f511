import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeFileSystem } from './fakes/fakeFileSystem';
import { createFileEntry } from './fakes/fileTree';
import { openTool, pressButton, renderApp } from './support/renderApp';
import { GB, MB } from '../src/utils/units';

const photo = createFileEntry({ path: 'Trip/a.jpg', sizeBytes: 5 * MB });
const archive = createFileEntry({ path: 'Trip/b.zip', sizeBytes: 1.4 * GB, ageDays: 400 });

describe('Changes by another app', () => {
  it('appear in Storage on a return to the foreground', async () => {
    const { fileSystem, lifecycle } = await renderApp({
      fileSystem: createFakeFileSystem([photo]),
    });
    await openTool('Storage');
    await screen.findByText(/^No files of/);

    act(() => lifecycle.setForeground(false));
    fileSystem.writeEntry(archive);
    await act(async () => lifecycle.setForeground(true));

    expect(await screen.findByText('b.zip')).toBeOnTheScreen();
  });

  it('appear in Free up space on the next visit', async () => {
    const { fileSystem } = await renderApp({ fileSystem: createFakeFileSystem([photo]) });
    await pressButton(/^Free up space/);
    await screen.findByText('Nothing to suggest');
    await pressButton('Back');

    fileSystem.writeEntry(archive);
    await pressButton(/^Free up space/);

    expect(await screen.findByText('Large old files')).toBeOnTheScreen();
  });

  it("correct a directory's row once Files has opened it", async () => {
    const { fileSystem } = await renderApp({ fileSystem: createFakeFileSystem([photo, archive]) });
    await openTool('Files');
    await screen.findAllByText(/1\.4 GB/);

    fileSystem.removeEntry(archive.path);
    await pressButton(/^Trip/);
    await screen.findByText('a.jpg');
    await pressButton('Back');

    await waitFor(() =>
      expect(screen.getByRole('button', { name: /^Trip/ })).toHaveTextContent(/5 MB/),
    );
  });
});

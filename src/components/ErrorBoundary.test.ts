import { screen } from '@testing-library/react-native';

import { createFakeFileSystem } from '../../test/fakes/fakeFileSystem';
import { createFileEntry } from '../../test/fakes/fileTree';
import { openTool, pressButton, renderApp } from '../../test/support/renderApp';

function FailingImage() {
  throw new Error('Render failure');
}

describe('ErrorBoundary', () => {
  it('leads back to Home after a screen fails to render', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await renderApp({
      fileSystem: createFakeFileSystem([createFileEntry({ path: 'a.jpg', sizeBytes: 20_000_000 })]),
      mediaPreview: { MediaImage: FailingImage },
    });

    await openTool('Storage');
    await pressButton('Back to Home');

    expect(screen.getByRole('heading', { name: 'Sparebyte' })).toBeOnTheScreen();
  });
});

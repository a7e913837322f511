import { createSubdirectory } from './createSubdirectory';
import {
  CARD_ROOT_PATH,
  createDirectoryEntry,
  ROOT_PATH,
  toCardPath,
} from '../../../test/fakes/fileTree';
import { createCardContext } from '../../../test/support/cardTransfer';

describe('createSubdirectory', () => {
  it('creates and records the directory', async () => {
    const context = createCardContext([]);

    await createSubdirectory(context, CARD_ROOT_PATH, '旅行 #1');

    expect(context.fileSystem.hasEntry(toCardPath('旅行 #1'))).toBe(true);
    expect(context.changes).toMatchObject([{ type: 'added', entry: { type: 'directory' } }]);
  });

  it.each([
    ['TRIP', 'nameInUse'],
    ['sparebyte trash', 'nameInUse'],
    ['a/b', 'invalidName'],
    ['..', 'invalidName'],
  ])('refuses the name "%s" as %s', async (name, expectedReason) => {
    const context = createCardContext([createDirectoryEntry({ path: 'Trip' })]);

    expect(await createSubdirectory(context, ROOT_PATH, name)).toBe(expectedReason);
  });

  it('reports a card that rejects writes', async () => {
    const context = createCardContext([]);
    context.fileSystem.card.rejectsWrites = true;

    expect(await createSubdirectory(context, CARD_ROOT_PATH, 'Trip')).toBe('readOnly');
  });
});

import {
  chooseItems,
  chooseSuggestion,
  createPart,
  createPlan,
  findSuggestionsToAdd,
} from './plan';
import { createFileEntry } from '../../../test/fakes/fileTree';

const [first, second, third] = ['a', 'b', 'c'].map((path) => createFileEntry({ path }));

function createSuggestion(kind, ...files) {
  return createPart(kind, { files });
}

function chooseAll(...suggestions) {
  return suggestions.reduce(chooseSuggestion, new Map());
}

describe('createPlan', () => {
  const junk = createSuggestion('junk', first);
  const downloads = createSuggestion('oldDownloads', second);

  it('starts with only junk', async () => {
    expect((await createPlan(new Map(), [junk, downloads])).parts).toEqual([junk]);
  });

  it('omits junk that the user took out', async () => {
    expect((await createPlan(chooseItems(new Map(), junk, {}), [junk])).parts).toEqual([]);
  });

  it('adds no file that was suggested after the choice', async () => {
    const suggestions = [createSuggestion('oldDownloads', second, third)];

    expect((await createPlan(chooseAll(downloads), suggestions)).parts).toEqual([downloads]);
  });

  it.each([
    ['is no longer suggested', third],
    ['has changed', { ...second, modifiedMs: 0 }],
    ['has become the kept copy', { ...second, keptCopy: second }],
  ])('drops and reports a file that %s', async (_change, currentFile) => {
    const suggestions = [createSuggestion('oldDownloads', currentFile)];

    const plan = await createPlan(chooseAll(downloads), suggestions);

    expect(plan).toEqual({ parts: [], sizeBytes: 0, droppedPaths: [second.path] });
  });

  it('takes from Duplicates only what "All" selects', async () => {
    const files = [first, second, third].map((file) => ({
      ...file,
      keptCopy: first,
      isInInbox: file !== third,
    }));
    const duplicates = { kind: 'duplicates', files, itemCount: 1 };

    const { parts } = await createPlan(chooseAll(duplicates), [duplicates]);

    expect(parts[0].files).toEqual([files[1]]);
  });

  it('counts a file once that two parts have', async () => {
    const suggestions = [downloads, createSuggestion('movableFiles', second, third)];

    expect((await createPlan(chooseAll(...suggestions), suggestions)).sizeBytes).toBe(2000);
  });
});

describe('findSuggestionsToAdd', () => {
  const kinds = [
    'junk',
    'duplicates',
    'ownTrash',
    'unusedApps',
    'oldDownloads',
    'largeFiles',
    'movableFiles',
  ];
  const suggestions = kinds.map((kind) => createSuggestion(kind, first));

  it.each([
    [0, []],
    [1000, ['duplicates']],
    [1001, ['duplicates', 'oldDownloads']],
    [9000, ['duplicates', 'oldDownloads']],
  ])('adds to junk, for %i missing bytes, %j', (missingBytes, expectedKinds) => {
    const additions = findSuggestionsToAdd({ parts: [suggestions[0]] }, suggestions, missingBytes);

    expect(additions.map(({ kind }) => kind)).toEqual(expectedKinds);
  });
});

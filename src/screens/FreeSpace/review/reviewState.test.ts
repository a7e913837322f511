import * as fc from 'fast-check';

import { createReviewList } from './reviewList';
import { createDeletionRequest, createReviewState, reduceReview } from './reviewState';
import { createFakeFileSystem } from '../../../../test/fakes/fakeFileSystem';
import { createFileEntry } from '../../../../test/fakes/fileTree';
import { createOperationContext } from '../../../../test/support/operationContext';
import { deleteEntries } from '../../../domain/operations/deleteEntries';

function createGroup(contentId, copyCount) {
  return Array.from({ length: copyCount }, (_, copyIndex) =>
    createFileEntry({ path: `${copyIndex}/${contentId}`, ageDays: copyIndex * 100, contentId }),
  );
}

const GROUPS = [createGroup('a.jpg', 2), createGroup('b.jpg', 3), createGroup('c.pdf', 4)];
const INITIAL_STATE = createReviewState({
  kind: 'duplicates',
  files: GROUPS.flatMap((group) =>
    group.map((file) => ({ ...file, keptCopy: group[0], isInInbox: true })),
  ),
});

async function updateList(state) {
  const list = await createReviewList(state.files, state.filter);
  return reduceReview(state, { type: 'setList', list });
}

async function applyActions(...actions) {
  return actions.reduce(reduceReview, await updateList(INITIAL_STATE));
}

/** The screen, too, offers Delete only once its list is up to date. */
async function deleteSelection(fileSystem, state) {
  const { selection } = await updateList(state);
  const { entries, keptCopies } = createDeletionRequest(selection);
  await deleteEntries(createOperationContext(fileSystem), entries, { keptCopies });
}

function countCopies(fileSystem, group) {
  return group.filter((file) => fileSystem.hasEntry(file.path)).length;
}

describe('initial selection', () => {
  it.each([
    ['junk', 2],
    ['oldDownloads', 0],
  ])('starts a %s review with %i of 2 files selected', async (kind, expectedCount) => {
    const { selection } = await updateList(createReviewState({ kind, files: GROUPS[0] }));

    expect(createDeletionRequest(selection).entries).toHaveLength(expectedCount);
  });
});

describe('duplicates review', () => {
  it('leaves exactly one copy of each file after Select all', async () => {
    const fileSystem = createFakeFileSystem(GROUPS.flat());

    await deleteSelection(fileSystem, await applyActions({ type: 'selectAll' }));

    expect(GROUPS.map((group) => countCopies(fileSystem, group))).toEqual([1, 1, 1]);
  });

  it('shows the kept copy of each visible duplicate, whatever its own age', async () => {
    const filter = { category: null, minAgeDays: 250 };

    const { visibleFiles } = await createReviewList(INITIAL_STATE.files, filter);

    expect(visibleFiles).toMatchObject([GROUPS[2][0], GROUPS[2][3]]);
  });

  it('does not select the former kept copy when another is chosen', async () => {
    const fileSystem = createFakeFileSystem(GROUPS.flat());
    const actions = [{ type: 'selectAll' }, { type: 'keepCopy', file: INITIAL_STATE.files[1] }];

    await deleteSelection(fileSystem, await applyActions(...actions));

    expect(GROUPS.map((group) => countCopies(fileSystem, group))).toEqual([2, 1, 1]);
  });

  it('never removes every copy, whatever the user and other apps do', async () => {
    const step = fc.record({
      type: fc.constantFrom(
        'toggleFile',
        'keepCopy',
        'removeFiles',
        'selectAll',
        'clearSelection',
        'setFilter',
        'updateList',
        'delete',
        'deleteInOtherApp',
      ),
      fileIndex: fc.nat(),
      filter: fc.record({
        category: fc.constantFrom(null, 'images'),
        minAgeDays: fc.constantFrom(null, 30, 180),
      }),
    });

    const property = fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 30 }),
      async (steps) => {
        const fileSystem = createFakeFileSystem(GROUPS.flat());
        let state = await updateList(INITIAL_STATE);

        for (const { type, fileIndex, filter } of steps) {
          const file = state.files[fileIndex % state.files.length];
          if (!file || type === 'delete') {
            await deleteSelection(fileSystem, state);
          } else if (type === 'updateList') {
            state = await updateList(state);
          } else if (type !== 'deleteInOtherApp') {
            state = reduceReview(state, { type, file, paths: [file.path], filter });
          } else if (
            countCopies(
              fileSystem,
              GROUPS.find(([copy]) => copy.contentId === file.contentId),
            ) > 1
          ) {
            fileSystem.removeEntry(file.path);
          }
        }

        expect(GROUPS.map((group) => countCopies(fileSystem, group))).not.toContain(0);
      },
    );

    await fc.assert(property, { seed: 3, numRuns: 500 });
  });
});

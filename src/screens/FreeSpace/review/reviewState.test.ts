import * as fc from 'fast-check';

import { createReviewList, NO_FILTER } from './reviewList';
import { createReviewState, listSelectedFiles, reduceReview } from './reviewState';
import { createFileEntry } from '../../../../test/fakes/fileTree';

const photo = createFileEntry({ path: 'a.jpg', chat: { app: 'whatsApp', isSent: true } });
const video = createFileEntry({ path: 'b.mp4', chat: { app: 'whatsApp', isSent: false } });
const oldVideo = createFileEntry({ path: 'c.mp4', ageDays: 400, chat: { app: 'viber' } });

async function updateList(state) {
  const list = await createReviewList(state.files, state.filter);
  return reduceReview(state, { type: 'setList', list });
}

async function listSelectionAfter(actions, plannedFiles = []) {
  let state = await updateList(createReviewState([photo, video, oldVideo], plannedFiles));
  for (const action of actions) {
    state = await updateList(reduceReview(state, action));
  }
  return listSelectedFiles(state).sort((left, right) => left.path.localeCompare(right.path));
}

const SELECT_ALL = { type: 'selectAll' };

function createFilterAction(filter) {
  return { type: 'setFilter', filter: { ...NO_FILTER, ...filter } };
}

describe('review', () => {
  it('starts with the planned files selected', async () => {
    expect(await listSelectionAfter([], [video])).toEqual([video]);
  });

  it.each([
    [{ chatSource: 'whatsApp' }, [photo, video]],
    [{ chatSource: 'sent' }, [photo]],
    [{ chatSource: 'whatsApp', category: 'videos' }, [video]],
    [{ minAgeDays: 365 }, [oldVideo]],
  ])('selects with "All" only what the filter %j shows', async (filter, expectedFiles) => {
    expect(await listSelectionAfter([createFilterAction(filter), SELECT_ALL])).toEqual(
      expectedFiles,
    );
  });

  it('keeps a file selected that the filter hides', async () => {
    const actions = [createFilterAction({ category: 'images' })];

    expect(await listSelectionAfter(actions, [video])).toEqual([video]);
  });

  it('deselects the hidden files on request', async () => {
    const actions = [
      SELECT_ALL,
      createFilterAction({ category: 'images' }),
      { type: 'deselectHidden' },
    ];

    expect(await listSelectionAfter(actions)).toEqual([photo]);
  });

  it('deselects an excluded file', async () => {
    const actions = [{ type: 'removeFiles', paths: [video.path] }];

    expect(await listSelectionAfter(actions, [photo, video])).toEqual([photo]);
  });
});

describe('review of sets', () => {
  const sets = ['a.jpg', 'b.jpg', 'c.pdf'].map((name, setIndex) => {
    const copies = Array.from({ length: setIndex + 2 }, (_, copyIndex) =>
      createFileEntry({ path: `${copyIndex}/${name}`, ageDays: copyIndex * 100, isInInbox: true }),
    );
    return copies.map((file) => ({ ...file, keptCopy: copies[0] }));
  });
  const [[keptFile, extraFile]] = sets;

  async function listPathsAfterSelectAll(action) {
    const state = await updateList(createReviewState([keptFile, extraFile]));
    const nextState = await updateList([SELECT_ALL, action].reduce(reduceReview, state));
    return listSelectedFiles(nextState).map(({ path }) => path);
  }

  it('shows the kept copy of each visible file first, whatever its own age', async () => {
    const list = await createReviewList(sets.flat().reverse(), { ...NO_FILTER, minAgeDays: 250 });

    expect(list.sets).toEqual([[sets[2][0], sets[2][3]]]);
  });

  it('does not select the former kept copy when another is chosen', async () => {
    expect(await listPathsAfterSelectAll({ type: 'keepCopy', file: extraFile })).toEqual([]);
  });

  it('does not select a set that the search finds later', async () => {
    const action = { type: 'setFiles', files: sets.flat() };

    expect(await listPathsAfterSelectAll(action)).toEqual([extraFile.path]);
  });

  it('deselects a file that the search makes the kept copy', async () => {
    const files = [extraFile, keptFile].map((file) => ({ ...file, keptCopy: extraFile }));

    expect(await listPathsAfterSelectAll({ type: 'setFiles', files })).toEqual([]);
  });

  it('never selects a whole set, even with taps on a list that is out of date', async () => {
    const step = fc.record({
      type: fc.constantFrom(
        'toggleFile',
        'keepCopy',
        'removeFiles',
        'selectAll',
        'setFilter',
        'updateList',
      ),
      fileIndex: fc.nat(),
      minAgeDays: fc.constantFrom(null, 30, 180),
    });
    const property = fc.asyncProperty(fc.array(step, { minLength: 10 }), async (steps) => {
      let state = await updateList(createReviewState(sets.flat()));
      for (const { type, fileIndex, minAgeDays } of steps) {
        const file = state.list.visibleFiles[fileIndex % state.list.visibleFiles.length];
        state =
          !file || type === 'updateList'
            ? await updateList(state)
            : reduceReview(state, {
                type,
                file,
                paths: [file.path],
                filter: { ...NO_FILTER, minAgeDays },
              });
      }

      const selectedPaths = listSelectedFiles(await updateList(state)).map(({ path }) => path);
      const isSelected = ({ path }) => selectedPaths.includes(path);
      expect(sets.filter((files) => files.every(isSelected))).toEqual([]);
    });

    await fc.assert(property, { seed: 3, numRuns: 500 });
  });
});

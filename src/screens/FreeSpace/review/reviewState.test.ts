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

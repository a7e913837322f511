import { createSwipeSession, getDiscardedFiles, listMonthProgress } from './swipeSession';
import { createFakeDatabase } from '../../../test/fakes/fakeDatabase';
import { createFileEntry } from '../../../test/fakes/fileTree';
import { createDatabase } from '../../domain/database/database';
import { loadDecisions, saveDecisions } from '../../domain/swipeReview/decisionTable';
import { createTimeSlicer } from '../../utils/timeSlicer';

const [newest, middle, oldest] = [100, 200, 300].map((ageDays) =>
  createFileEntry({ path: `DCIM/it's "é" ${ageDays}.jpg`, ageDays }),
);

let database;

beforeEach(() => {
  database = createDatabase(createFakeDatabase());
});

async function loadSession(files) {
  return createSwipeSession(files, await loadDecisions(database), createTimeSlicer());
}

describe('createSwipeSession', () => {
  it('starts at the newest file', async () => {
    expect(await loadSession([oldest, newest])).toEqual({ files: [newest, oldest], decisions: [] });
  });

  it('restores decisions in the order in which they were made', async () => {
    await saveDecisions(database, [oldest], 'discard');
    await saveDecisions(database, [middle], 'keep');

    expect(await loadSession([newest, middle, oldest])).toEqual({
      files: [oldest, middle, newest],
      decisions: ['discard', 'keep'],
    });
  });

  it.each(['sizeBytes', 'modifiedMs'])(
    'asks again about a file whose %s changed',
    async (field) => {
      await saveDecisions(database, [newest], 'discard');

      const session = await loadSession([{ ...newest, [field]: newest[field] + 1 }]);

      expect(session.decisions).toEqual([]);
    },
  );

  it('does not pass the decision of a vanished file to another', async () => {
    await saveDecisions(database, [newest], 'discard');
    await saveDecisions(database, [middle], 'keep');

    expect(getDiscardedFiles(await loadSession([middle, oldest]))).toEqual([]);
  });

  it('restores more decisions than one page of the database holds', async () => {
    const files = Array.from({ length: 1200 }, (_, index) =>
      createFileEntry({ path: `${index}.jpg` }),
    );
    await saveDecisions(database, files, 'discard');

    expect(getDiscardedFiles(await loadSession(files))).toHaveLength(1200);
  });
});

describe('listMonthProgress', () => {
  it('counts the decisions of each month', async () => {
    await saveDecisions(database, [newest], 'discard');
    await saveDecisions(database, [middle], 'keep');
    const decisions = await loadDecisions(database);

    const months = await listMonthProgress([oldest, middle, newest], decisions, createTimeSlicer());

    expect(months).toMatchObject([
      { decidedCount: 1, discardedCount: 1 },
      { decidedCount: 1, discardedCount: 0 },
      { decidedCount: 0, discardedCount: 0 },
    ]);
  });
});

import { z } from 'zod';

import { readRow } from './storedRow';
import { createFakeKeyValueStorage } from '../../../test/fakes/fakeKeyValueStorage';

const VERSION_3_FORMAT = {
  decode: JSON.parse,
  fieldSchemas: { sizeBytes: z.number() },
  migrations: [
    ({ sizeMb }) => ({ sizeKb: z.number().parse(sizeMb) * 1000 }),
    ({ sizeKb }) => ({ sizeBytes: sizeKb * 1000 }),
  ],
};

function readStoredRow(row) {
  return readRow(createFakeKeyValueStorage({ key: JSON.stringify(row) }), 'key', VERSION_3_FORMAT);
}

describe('readRow', () => {
  it.each([
    [1, { sizeMb: 2 }],
    [2, { sizeKb: 2000 }],
    [3, { sizeBytes: 2_000_000 }],
  ])('migrates version %i to the current version', async (version, fields) => {
    expect(await readStoredRow({ version, fields })).toMatchObject({
      status: 'loaded',
      fields: { sizeBytes: 2_000_000 },
    });
  });

  it('reports a row as unreadable if its migration throws', async () => {
    expect(await readStoredRow({ version: 1, fields: {} })).toEqual({ status: 'unreadable' });
  });
});

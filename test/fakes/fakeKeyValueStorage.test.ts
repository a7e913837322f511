import { createFakeKeyValueStorage } from './fakeKeyValueStorage';

describe('fakeKeyValueStorage', () => {
  it('rejects the read of a row above 2 MB of UTF-8', async () => {
    const storage = createFakeKeyValueStorage({ key: 'é'.repeat(1_000_001) });

    await expect(storage.getItem('key')).rejects.toThrow('Row too big');
  });

  it('rejects a write above 6 MB in total', async () => {
    const value = 'x'.repeat(1_900_000);
    const storage = createFakeKeyValueStorage({ first: value, second: value, third: value });

    await expect(storage.setItem('fourth', value)).rejects.toThrow('SQLITE_FULL');
  });
});

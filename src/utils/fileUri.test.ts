import { fileURLToPath } from 'node:url';

import { toFileUri } from './fileUri';

describe('toFileUri', () => {
  it.each(['Test File.mp3', 'Test#File.mp3', 'Test%20File.mp3', '[a]?.txt', '旅行😀.jpg'])(
    'names the file %s',
    (name) => {
      expect(fileURLToPath(toFileUri(`/storage/${name}`))).toBe(`/storage/${name}`);
    },
  );
});

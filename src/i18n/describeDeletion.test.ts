import { describeDeletion, describeKinds } from './describeDeletion';
import { createFileEntry } from '../../test/fakes/fileTree';

describe('describeKinds', () => {
  it.each([
    [['a.pdf', 'b.JPG', 'c.heic'], '2 photos, 1 document'],
    [['a.bin', 'b.mp4'], '1 video, 1 other file'],
    [['Album.jpg/notes'], '1 file'],
  ])('describes %j as "%s"', (paths, expectedText) => {
    expect(describeKinds(paths.map((path) => createFileEntry({ path })))).toBe(expectedText);
  });
});

describe('describeDeletion', () => {
  it('keeps the trashed size apart from the freed one', () => {
    const text = describeDeletion({
      deletedPaths: ['/a.tmp', '/b.tmp', '/c.jpg'],
      trashedItems: [{ sizeBytes: 5000 }],
      failures: [],
      freedBytes: 300,
      cancelledCount: 0,
    });

    expect(text).toBe('Deleted 2 items and freed 300\u00A0B. Moved 1 item (5\u00A0KB) to Trash.');
  });
});

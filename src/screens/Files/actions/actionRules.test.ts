import { describeUnavailability } from './actionRules';
import { createDirectoryEntry, createFileEntry, ROOT_PATH } from '../../../../test/fakes/fileTree';
import { createSelection, SELECT_ALL } from '../../../domain/storage/selection';

function createPhotos(count) {
  return Array.from({ length: count }, (_, index) => createFileEntry({ path: `${index}.jpg` }));
}

function getRefusal(action, entries) {
  return describeUnavailability(action, createSelection(entries, SELECT_ALL), ROOT_PATH);
}

describe('describeUnavailability', () => {
  it.each([
    ['rename', 1],
    ['share', 100],
  ])('limits %s to a count of %i', (action, maxCount) => {
    expect(getRefusal(action, createPhotos(maxCount))).toBeNull();
    expect(getRefusal(action, createPhotos(maxCount + 1))).not.toBeNull();
  });

  it('sets no limit on the count to compress', () => {
    expect(getRefusal('compress', createPhotos(5000))).toBeNull();
  });

  it.each([createFileEntry({ path: 'a.mp3' }), createDirectoryEntry({ path: 'a.jpg' })])(
    'refuses to compress the $type $path',
    (entry) => {
      expect(getRefusal('compress', [...createPhotos(1), entry])).toMatch(
        /^Only photos and videos/,
      );
    },
  );

  it.each([
    ['DCIM', true, createDirectoryEntry],
    ['WhatsApp/Media', false, createDirectoryEntry],
    ['Pictures/Telegram/a.jpg', false, createFileEntry],
  ])('offers a move to the card for %s: %s', (path, isOffered, createEntry) => {
    expect(getRefusal('moveToCard', [createEntry({ path })]) === null).toBe(isOffered);
  });

  it('refuses to share a directory', () => {
    expect(getRefusal('share', [createDirectoryEntry({ path: 'Trip' })])).toMatch(
      /^Folders can't be shared/,
    );
  });
});

import { describeUnavailability } from './actionRules';
import { createDirectoryEntry, createFileEntry } from '../../../../test/fakes/fileTree';

function createPhotos(count) {
  return Array.from({ length: count }, (_, index) => createFileEntry({ path: `${index}.jpg` }));
}

describe('describeUnavailability', () => {
  it.each([
    ['rename', 1],
    ['compress', 20],
    ['share', 100],
  ])('limits %s to a count of %i', (action, maxCount) => {
    expect(describeUnavailability(action, createPhotos(maxCount))).toBeNull();
    expect(describeUnavailability(action, createPhotos(maxCount + 1))).not.toBeNull();
  });

  it.each([createFileEntry({ path: 'a.mp3' }), createDirectoryEntry({ path: 'a.jpg' })])(
    'refuses to compress the $type $path',
    (entry) => {
      expect(describeUnavailability('compress', [...createPhotos(1), entry])).toMatch(
        /^Only photos and videos/,
      );
    },
  );

  it('refuses to share a directory', () => {
    expect(describeUnavailability('share', [createDirectoryEntry({ path: 'Trip' })])).toMatch(
      /^Folders can't be shared/,
    );
  });
});

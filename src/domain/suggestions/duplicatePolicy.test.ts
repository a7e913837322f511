import { isSelectedByAll, listCopies } from './duplicatePolicy';
import { createFileEntry, ROOT_PATH, toAbsolutePath } from '../../../test/fakes/fileTree';

const WHATSAPP_IMAGES = 'Android/media/com.whatsapp/WhatsApp/Media/WhatsApp Images';

/** Each file is older than the one before it. */
function listCopiesAt(paths, { keptPaths = [], chosenPaths = [] } = {}) {
  const group = paths.map((path, index) => createFileEntry({ path, ageDays: index + 1 }));
  return listCopies(group, ROOT_PATH, {
    paths: new Set([...keptPaths, ...chosenPaths].map(toAbsolutePath)),
    chosenPaths: new Set(chosenPaths.map(toAbsolutePath)),
  });
}

describe('the copy that stays', () => {
  it.each([
    ['DCIM/Camera/a.jpg', 'Pictures/Family/a.jpg'],
    ['dcim/100ANDRO/a.jpg', 'Pictures/Family/a.jpg'],
    ['Documents/ID/Passport.pdf', 'Download/scan.pdf'],
    ['Download/Taxes/a.pdf', 'DOWNLOADS/a.pdf'],
    ['Pictures/Family/a (1).jpg', 'Pictures/Screenshots/a.jpg'],
    ['Pictures/Family/a.jpg', 'Pictures/Telegram/a.jpg'],
    ['Download/a.jpg', `${WHATSAPP_IMAGES}/a.jpg`],
    ['Download/a.jpg', 'Android/media/com.example.notes/a.jpg'],
    ['Download/ticket.pdf', 'Download/ticket (1).pdf'],
  ])('is %s rather than the older %s', (expectedPath, olderPath) => {
    expect(listCopiesAt([expectedPath, olderPath])[0].path).toBe(toAbsolutePath(expectedPath));
  });

  it.each([
    ['camera', ['DCIM/Camera/a.jpg', 'Trip/a.jpg']],
    ['filed', ['Trip/a.jpg', 'Download/a.jpg']],
    ['outsideApp', ['Download/a.jpg', `${WHATSAPP_IMAGES}/a.jpg`]],
    ['name', ['Download/a.jpg', 'Download/a (1).jpg']],
    ['age', ['A/a.jpg', 'B/a.jpg']],
  ])('has the reason %s among %j', (expectedReason, paths) => {
    expect(listCopiesAt(paths)[0].keepReason).toBe(expectedReason);
  });

  it('is the oldest among equals', () => {
    expect(listCopiesAt(['A/a.jpg', 'B/a.jpg'])[0].path).toBe(toAbsolutePath('B/a.jpg'));
  });

  it("is the user's choice rather than the camera copy", () => {
    const chosenPaths = ['Download/a.jpg'];

    const [keptCopy] = listCopiesAt(['Download/a.jpg', 'DCIM/Camera/a.jpg'], { chosenPaths });

    expect(keptCopy.path).toBe(toAbsolutePath('Download/a.jpg'));
  });

  it('does not displace a copy that was kept before', () => {
    const keptPaths = ['Download/a.jpg'];

    expect(listCopiesAt(['Download/a.jpg', 'DCIM/Camera/a.jpg'], { keptPaths })).toEqual([]);
  });
});

describe('isSelectedByAll', () => {
  it.each([
    ['Download/b.jpg', true],
    ['Downloads/b.jpg', true],
    ['bluetooth/b.jpg', true],
    ['Download/Quick Share/b.jpg', true],
    ['Download/Nearby Share/b.jpg', true],
    ['DCIM/Screenshots/b.jpg', true],
    [`${WHATSAPP_IMAGES}/Sent/b.jpg`, true],
    ['Trip/lake (1).jpg', true],
    ['Trip/LAKE(12).JPG', true],
    ['Trip/lake (1) (1).jpg', true],
    ['Trip/lake - Copy.jpg', true],
    ['Trip/lake copy 2.jpg', true],
    ['Trip/lake (2019).jpg', false],
    ['Trip/lake_1.jpg', false],
    ['Trip/cover (1).jpg', false],
    ['Album/lake (1).jpg', false],
    ['Download/Game/lake.jpg', false],
    ['Android/media/com.example.notes/lake.jpg', false],
    ['DCIM/Camera/lake.jpg', false],
  ])('for the copy %s of Trip/lake.jpg is %s', (path, expected) => {
    const copies = listCopiesAt(['Trip/lake.jpg', path], { chosenPaths: ['Trip/lake.jpg'] });

    expect(copies.map(isSelectedByAll)).toEqual([false, expected]);
  });
});

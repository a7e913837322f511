import { listRemovableVolumes } from './removableVolumes';
import { filesModule } from '../../modules/sparebyte/src/FilesModule';

jest.mock('../../modules/sparebyte/src/FilesModule', () => ({
  filesModule: { listVolumes: jest.fn(), readMountTable: jest.fn(async () => '') },
}));

const CARD = {
  rootPath: '/storage/1A2B-3C4D',
  description: 'SanDisk SD card',
  state: 'mounted',
  isPrimary: false,
};

function listVolumes(...overrides) {
  filesModule.listVolumes.mockResolvedValue(overrides.map((fields) => ({ ...CARD, ...fields })));
  return listRemovableVolumes();
}

describe('listRemovableVolumes', () => {
  it.each([
    ['the primary volume', { isPrimary: true }],
    ['an unmounted card', { rootPath: null, state: 'unmounted' }],
    ['a card that is being ejected', { state: 'ejecting' }],
  ])('omits %s', async (_name, fields) => {
    expect(await listVolumes(fields)).toEqual([]);
  });

  it.each([
    [{}, { kind: 'sdCard', label: 'SanDisk SD card', isReadOnly: false }],
    [{ state: 'mounted_ro' }, { isReadOnly: true }],
    [{ description: 'Unidad USB de Kingston' }, { kind: 'usbDrive' }],
    [{ description: 'PHOTOS', rootPath: '/mnt/media_rw/9F00-11AA' }, { kind: 'usbDrive' }],
  ])('maps %j to %j', async (fields, expectedVolume) => {
    expect(await listVolumes(fields)).toMatchObject([expectedVolume]);
  });

  it('gives two volumes with one description different labels', async () => {
    const volumes = await listVolumes({}, { rootPath: '/storage/9F00-11AA' });

    expect(volumes.map(({ label }) => label)).toEqual([
      'SanDisk SD card (1A2B-3C4D)',
      'SanDisk SD card (9F00-11AA)',
    ]);
  });

  it.each([
    ['vfat', true],
    ['exfat', false],
  ])('reads the file system type %s from the mount table', async (type, isFat) => {
    filesModule.readMountTable.mockResolvedValueOnce(
      `/dev/block/sde4 /vendor/firmware_mnt vfat ro 0 0
/dev/block/vold/public:179,1 /mnt/media_rw/1A2B-3C4D ${type} rw,dirsync 0 0
/dev/fuse /storage/1A2B-3C4D fuse rw 0 0`,
    );

    expect(await listVolumes({})).toMatchObject([{ isFat }]);
  });

  it('resolves a listing with a card before a later one without it', async () => {
    const volumeCounts = [];

    await Promise.all(
      [listVolumes({}), listVolumes()].map(async (listing) => {
        const volumes = await listing;
        volumeCounts.push(volumes.length);
      }),
    );

    expect(volumeCounts).toEqual([1, 0]);
  });

  it('lists a card when the mount table is unreadable', async () => {
    filesModule.readMountTable.mockRejectedValueOnce(new Error('EACCES'));

    expect(await listVolumes({})).toHaveLength(1);
  });
});

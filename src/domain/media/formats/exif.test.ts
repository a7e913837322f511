import { createOutputExif } from './exif';

const HEADER = '4d4d002a00000008';
const THUMBNAIL_DIRECTORY = [
  '0002',
  '020100040000000100000044',
  '020200040000000100000004',
  '00000000',
].join('');

/** Big-endian, with the tags ImageWidth and Orientation, and a thumbnail of four bytes. */
const SOURCE_EXIF = Buffer.from(
  [
    HEADER,
    '0002',
    '010000040000000100000fa0',
    '011200030000000100060000',
    '00000026',
    THUMBNAIL_DIRECTORY,
    'ffd8ffd9',
  ].join(''),
  'hex',
);

describe('createOutputExif', () => {
  const outputExif = Buffer.from(createOutputExif(SOURCE_EXIF, { width: 1440, height: 1920 }));

  it('writes the width of the output', () => {
    expect(outputExif.readUInt32BE(18)).toBe(1440);
  });

  it('resets the orientation in the output alone', () => {
    expect([SOURCE_EXIF.readUInt16BE(30), outputExif.readUInt16BE(30)]).toEqual([6, 1]);
  });

  it('unlinks and removes the thumbnail', () => {
    expect(outputExif.readUInt32BE(34)).toBe(0);
    expect(outputExif.length).toBe(SOURCE_EXIF.length - 4);
  });
});

import { encodeBox } from './formats/isoBoxes';
import { predictLosses } from './losses';
import {
  appendMpfImage,
  createSamsungTrailer,
  insertSegment,
  MPF_TYPES,
} from '../../../test/support/jpegTrailers';
import { inspectContent } from '../../../test/support/mediaDevice';
import {
  createNoise,
  createPhoto,
  createPhotoWithXmp,
  createVideo,
  readImageFixture,
} from '../../../test/support/mediaSamples';

const UNKNOWN_DATA = Buffer.alloc(20_000, 'gyroscope');
const GAIN_MAP_XMP = '<rdf:Description hdrgm:Version="1.0"/>';

async function predictContentLosses(content) {
  return predictLosses(await inspectContent(content), 'medium');
}

describe('predictLosses', () => {
  it.each([
    ['<rdf:Description GCamera:MotionPhoto="1"/>', ['motionClip']],
    ['<rdf:Description GCamera:MicroVideo="1"/>', ['motionClip']],
    ['<rdf:Description GCamera:MotionPhoto="0"/>', []],
    ['<rdf:Description xmlns:hdrgm="http://ns.adobe.com/hdr-gain-map/1.0/"/>', ['hdr']],
    ['<rdf:Description xmlns:GDepth="http://ns.google.com/photos/1.0/depthmap/"/>', ['depth']],
    ['<rdf:Description GPano:ProjectionType="equirectangular"/>', ['sphericalView']],
    ['<dc:subject>Holiday</dc:subject>', ['captions']],
    ['<dc:title><rdf:Alt><rdf:li xml:lang="x-default"/></rdf:Alt></dc:title>', []],
    ['<dc:title>शादी &amp; Å</dc:title>', ['captions']],
    [
      '<a:MotionPhoto xmlns:a="http://ns.google.com/photos/1.0/camera/">1</a:MotionPhoto>',
      ['motionClip'],
    ],
    ['<a:title xmlns:a="http://example.com/editor/">GPano: preset</a:title>', []],
    ['<mwg-rs:Name>Anna</mwg-rs:Name>', ['captions']],
    ['<rdf:Description photoshop:DateCreated="1985-06-01"/>', ['date']],
    ['<rdf:Description exif:GPSLatitude="48,51N"/>', ['location']],
    ['<rdf:Description exif:DateTimeOriginal="2019-06-01"/>', ['date']],
  ])('maps the XMP %s to %j', async (xmp, expectedLosses) => {
    expect(await predictContentLosses(await createPhotoWithXmp(xmp))).toEqual(expectedLosses);
  });

  it.each([
    ['iptcCaption.jpg', ['captions']],
    ['iptcDate.jpg', ['date']],
    ['textCaption.png', ['captions']],
    ['xmpCaption.png', ['captions']],
    ['textDate.png', ['date']],
    ['exifAsText.png', ['location', 'date']],
    ['xmpBesideEmptyExif.jpg', ['location', 'date']],
    ['xmpBesideFullExif.jpg', []],
  ])('maps the image %s to %j', async (fixtureName, expectedLosses) => {
    expect(await predictContentLosses(readImageFixture(fixtureName))).toEqual(expectedLosses);
  });

  it.each([
    [
      'a Samsung motion clip',
      [createSamsungTrailer('MotionPhoto_Data', createVideo())],
      ['motionClip'],
    ],
    ['a Samsung depth map', [createSamsungTrailer('DualShot_DepthMap_1', UNKNOWN_DATA)], ['depth']],
    ['a short index', [createSamsungTrailer('Image_UTC_Data', '1559383200000')], []],
    ['a damaged index', [Buffer.from('Image_UTC_Data1559383200000SEFT')], []],
    ['unannounced data', [UNKNOWN_DATA], ['extraData']],
    ['padding', [Buffer.alloc(50_000), Buffer.alloc(50_000, 0xff)], []],
    ['data behind padding', [Buffer.alloc(100_000), UNKNOWN_DATA], ['extraData']],
  ])('classifies %s after the image', async (_, trailerParts, expectedLosses) => {
    const content = Buffer.concat([await createPhoto(), ...trailerParts]);

    expect(await predictContentLosses(content)).toEqual(expectedLosses);
  });

  it.each([
    ['thumbnail', '', []],
    ['stereoView', '', ['extraData']],
    ['undefined', '', ['extraData']],
    ['undefined', GAIN_MAP_XMP, ['hdr']],
    ['undefined', '<HDRGainMap:HDRGainMapVersion>65536</HDRGainMap:HDRGainMapVersion>', ['hdr']],
  ])(
    'maps an MPF image of type %s with the XMP %j to %j',
    async (typeName, xmp, expectedLosses) => {
      const image = await createPhotoWithXmp(xmp);
      const content = appendMpfImage(await createPhoto(), image, MPF_TYPES[typeName]);

      expect(await predictContentLosses(content)).toEqual(expectedLosses);
    },
  );

  it('reports data at the stale offset of an MPF thumbnail', async () => {
    const content = appendMpfImage(await createPhoto(), UNKNOWN_DATA, MPF_TYPES.thumbnail);

    expect(await predictContentLosses(content)).toEqual(['extraData']);
  });

  it.each([
    ['motionClip', createSamsungTrailer('MotionPhoto_Data', UNKNOWN_DATA)],
    ['extraData', UNKNOWN_DATA],
  ])('reports the %s behind a gain map', async (expectedLoss, trailer) => {
    const gainMap = await createPhotoWithXmp(GAIN_MAP_XMP);
    const photo = appendMpfImage(await createPhoto(), gainMap, MPF_TYPES.undefined);

    const losses = await predictContentLosses(Buffer.concat([photo, trailer]));

    expect(new Set(losses)).toEqual(new Set(['hdr', expectedLoss]));
  });

  it.each([
    ['an ISO gain map', 0xe2, 'urn:iso:std:iso:ts:21496:-1\0\0\0\0\0', ['hdr']],
    [
      'extended XMP',
      0xe1,
      `http://ns.adobe.com/xmp/extension/${'\0'.repeat(41)}<rdf:Description DepthMap:Near="0.3"/>`,
      ['depth'],
    ],
    ['malformed XMP', 0xe1, 'http://ns.adobe.com/xap/1.0/\0<dc:title>Anna</dc:ti>', ['extraData']],
  ])('classifies a segment with %s', async (_, marker, segment, expectedLosses) => {
    const content = insertSegment(await createPhoto(), marker, segment);

    expect(await predictContentLosses(content)).toEqual(expectedLosses);
  });

  it.each(['webp', 'avif'])('reads the XMP of a %s file', async (format) => {
    const image = createNoise(16, 16).withXmp('<dc:title>Wedding</dc:title>').toFormat(format);

    expect(await predictContentLosses(await image.toBuffer())).toEqual(['captions']);
  });

  it.each([
    ['mpvd', createVideo()],
    ['sefd', createSamsungTrailer('MotionPhoto_Data', createVideo())],
  ])('reports the motion clip in the %s box of a HEIF file', async (boxType, boxContent) => {
    const content = Buffer.concat([readImageFixture('tiled.avif'), encodeBox(boxType, boxContent)]);

    expect(await predictContentLosses(content)).toEqual(['motionClip']);
  });

  it.each([
    ['urn:com:apple:photo:2020:aux:hdrgainmap', ['hdr']],
    ['urn:mpeg:hevc:2015:auxid:2', ['depth']],
  ])('maps the auxiliary HEIF image %s to %j', async (urn, expectedLosses) => {
    const content = readImageFixture('tiled.avif');
    content.write(`${urn}\0`, content.indexOf('urn:mpeg'));

    expect(await predictContentLosses(content)).toEqual(expectedLosses);
  });

  it.each([
    [1080, 10_000, ['panoramaDetail']],
    [2100, 700, []],
    [1600, 100, []],
  ])('maps a photo of %i by %i pixels to %j', async (width, height, expectedLosses) => {
    expect(await predictContentLosses(await createPhoto(width, height))).toEqual(expectedLosses);
  });

  it.each([
    ['source', []],
    ['hdr', ['hdr']],
    ['slowMotion', ['slowMotion']],
    ['captureRate240', ['slowMotion']],
    ['captureRate30', []],
    ['frameRate60', []],
    ['subtitles', ['subtitles']],
    ['title', ['captions']],
    ['xmp', ['date']],
    ['iphone', []],
  ])('maps the video %s to %j', async (fixtureName, expectedLosses) => {
    expect(await predictContentLosses(createVideo(fixtureName))).toEqual(expectedLosses);
  });

  it.each([
    ['dvvC', ['hdr']],
    ['sv3d', ['sphericalView']],
  ])('maps a %s box in the sample entry of a video to %j', async (boxType, expectedLosses) => {
    const content = createVideo();
    content.write(boxType, content.indexOf('pasp'));

    expect(await predictContentLosses(content)).toEqual(expectedLosses);
  });

  it('ignores padding after a video', async () => {
    const content = Buffer.concat([createVideo(), Buffer.alloc(20_000, 0xff)]);

    expect(await predictContentLosses(content)).toEqual([]);
  });

  it('reports the data that a camera appended to a video', async () => {
    const content = Buffer.concat([createVideo(), UNKNOWN_DATA]);

    expect(await predictContentLosses(content)).toEqual(['extraData']);
  });
});

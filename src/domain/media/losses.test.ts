import { predictLosses } from './losses';
import { inspectContent } from '../../../test/support/mediaDevice';
import {
  createPhoto,
  createPhotoWithXmp,
  createVideo,
  readImageFixture,
} from '../../../test/support/mediaSamples';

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
    ['textDate.png', ['date']],
    ['xmpBesideEmptyExif.jpg', ['location', 'date']],
    ['xmpBesideFullExif.jpg', []],
  ])('maps the image %s to %j', async (fixtureName, expectedLosses) => {
    expect(await predictContentLosses(readImageFixture(fixtureName))).toEqual(expectedLosses);
  });

  it.each([
    ['a Samsung motion clip', [Buffer.from('MotionPhoto_Data'), createVideo()], ['motionClip']],
    ['unannounced data', [createVideo()], ['extraData']],
    ['a short index', [Buffer.from('Image_UTC_Data1559383200000SEFT')], []],
  ])('classifies %s after the image', async (_, trailerParts, expectedLosses) => {
    const content = Buffer.concat([await createPhoto(), ...trailerParts]);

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
  ])('maps the video %s to %j', async (fixtureName, expectedLosses) => {
    expect(await predictContentLosses(createVideo(fixtureName))).toEqual(expectedLosses);
  });

  it('reports the data that a camera appended to a video', async () => {
    const content = Buffer.concat([createVideo(), Buffer.alloc(20_000, 'gyroscope')]);

    expect(await predictContentLosses(content)).toEqual(['extraData']);
  });
});

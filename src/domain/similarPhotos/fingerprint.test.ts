import sharp from 'sharp';

import { areSimilar, isCopy } from './compareFingerprints';
import { createFingerprint, PIXEL_REQUEST } from './fingerprint';
import { createRandom } from '../../../dev/fixture/random';
import { nodePhotoPixels } from '../../../test/fakes/nodePhotoPixels';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';

const CAMERA_EXIF = { IFD2: { DateTimeOriginal: '2026:03:01 12:00:04' } };
const PAPER = '<rect x="90" y="60" width="620" height="480" fill="#EEE"/>';

function drawShapes(count, seed, drawShape) {
  const getRandom = createRandom(7919 * seed);
  return Array.from({ length: count }, (_, index) => drawShape(getRandom, index)).join('');
}

const SCENE = drawShapes(120, 1, (getRandom) => {
  const [x, y, radius] = [900 * getRandom() - 50, 700 * getRandom() - 50, 10 + 70 * getRandom()];
  const color = `hsl(${Math.round(60 * getRandom())}, 40%, ${Math.round(20 + 60 * getRandom())}%)`;
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${color}"/>`;
});

/** Strokes stand in for letters, so that the test needs no font. */
function drawText(lineCount, seed) {
  return drawShapes(70 * lineCount, seed, (getRandom, index) => {
    const [x, y] = [120 + 8 * (index % 70), 90 + 22 * Math.floor(index / 70)];
    return getRandom() < 0.2
      ? ''
      : `<rect x="${x}" y="${y}" width="${1 + 3 * getRandom()}" height="10"/>`;
  });
}

function drawSlide(seed) {
  const letters = drawShapes(3 * 28, seed, (getRandom, index) => {
    const [x, y] = [120 + 20 * (index % 28), 200 + 110 * Math.floor(index / 28)];
    return `<rect x="${x}" y="${y}" width="${4 + 10 * getRandom()}" height="45" fill="#FFF"/>`;
  });
  return `<linearGradient id="light"><stop stop-color="#136"/><stop offset="1" stop-color="#24A"/></linearGradient>
    <rect width="800" height="600" fill="url(#light)"/>
    <rect width="800" height="100" fill="#E83"/>${letters}`;
}

function renderImage(content, transform = 'scale(1)') {
  const svg = `<svg width="800" height="600"><rect width="800" height="600" fill="#543"/>
    <g transform="${transform}">${content}</g></svg>`;
  return sharp(Buffer.from(svg)).jpeg();
}

function renderCameraPhoto(content, transform) {
  return renderImage(content, transform).withExif(CAMERA_EXIF);
}

function readPixels(bytes, request = PIXEL_REQUEST) {
  const rootPath = createTemporaryDirectory({ 'a.jpg': bytes });
  return nodePhotoPixels.readPixels(`${rootPath}/a.jpg`, request);
}

function readFingerprints(...images) {
  return Promise.all(
    images.map(async (image) => createFingerprint(await readPixels(await image.toBuffer()))),
  );
}

describe('createFingerprint', () => {
  it('reads the capture time as local time', async () => {
    const [{ captureMs }] = await readFingerprints(renderCameraPhoto(SCENE));

    expect(captureMs).toBe(new Date(2026, 2, 1, 12, 0, 4).getTime());
  });

  it('rates a dark sharp frame above a bright blurred one', async () => {
    const [dark, blurred] = await readFingerprints(
      renderImage(SCENE).linear(0.6),
      renderImage(SCENE).blur(1),
    );

    expect(dark.sharpness).toBeGreaterThan(blurred.sharpness);
  });

  it.each([
    ['a page', 'text', () => renderCameraPhoto(PAPER + drawText(20, 1))],
    ['a sideways page', 'text', () => renderCameraPhoto(PAPER + drawText(20, 1)).rotate(90)],
    [
      'one line on a dark screen',
      'text',
      () => renderImage(PAPER + drawText(1, 1)).negate({ alpha: false }),
    ],
    [
      'a screen with too few digits for a line',
      'text',
      () => renderImage(`${PAPER}<rect x="390" y="300" width="3" height="10"/>`),
    ],
    ['a plain wall', 'blank', () => renderCameraPhoto('')],
    ['a nearly black frame', 'blank', () => renderCameraPhoto(SCENE).linear(0.01)],
  ])('classifies %s as %s', async (_, expectedResult, createImage) => {
    expect(await readFingerprints(createImage())).toEqual([expectedResult]);
  });
});

describe('comparing fingerprints', () => {
  it('matches a retake that is shifted, rotated, zoomed and brighter', async () => {
    const fingerprints = await readFingerprints(
      renderCameraPhoto(SCENE),
      renderCameraPhoto(SCENE, 'translate(25 -30) rotate(3 400 300) scale(1.03)').linear(1.2),
    );

    expect(areSimilar(...fingerprints)).toBe(true);
  });

  it('matches a sideways original with its small upright copy', async () => {
    const fingerprints = await readFingerprints(
      renderImage(SCENE).rotate(270).withMetadata({ orientation: 6 }),
      renderImage(SCENE).resize(400).jpeg({ quality: 60 }),
    );

    expect(isCopy(...fingerprints)).toBe(true);
  });

  it('tells apart two pages on one desk that are too skewed to be recognized as text', async () => {
    const fingerprints = await readFingerprints(
      ...[1, 2].map((seed) => renderCameraPhoto(PAPER + drawText(20, seed), 'rotate(25 400 300)')),
    );

    expect(areSimilar(...fingerprints)).toBe(false);
  });

  it('tells apart two colored slides whose letters are too large to be recognized as text', async () => {
    const fingerprints = await readFingerprints(
      ...[1, 2].map((seed) => renderCameraPhoto(drawSlide(seed))),
    );

    expect(areSimilar(...fingerprints)).toBe(false);
  });

  it('tells apart two images that add different marks to one background', async () => {
    const fingerprints = await readFingerprints(
      renderImage(`${SCENE}<circle cx="300" cy="500" r="15" fill="#FFF"/>`),
      renderImage(`${SCENE}<circle cx="340" cy="500" r="15" fill="#FFF"/>`),
    );

    expect(areSimilar(...fingerprints)).toBe(false);
  });
});

describe('nodePhotoPixels', () => {
  it.each([0, 20, 5000])('resolves to null for a JPEG that is cut to %i bytes', async (length) => {
    const bytes = await renderImage(SCENE).toBuffer();

    expect(await readPixels(bytes.subarray(0, length))).toBeNull();
  });

  it('rejects an image above maxPixelCount', async () => {
    const bytes = await renderImage(SCENE).toBuffer();

    await expect(readPixels(bytes, { ...PIXEL_REQUEST, maxPixelCount: 1000 })).rejects.toThrow(
      'pixelCount must be at most 1000, got 480000',
    );
  });
});

import type { PhotoPixels, PhotoPixelsPort, PixelRequest } from '../../src/ports/photoPixels';
import { memoize } from '../../src/utils/memoize';

const WAVE_COUNT = 8;

/** One shot of a generated scene. */
export interface FakePhoto {
  sceneSeed: number;
  /** As a fraction of the width. */
  shiftX?: number;
  gain?: number;
  isBlurred?: boolean;
  width?: number;
  captureTime?: string | null;
}

/** Returns a number from 0 up to 1 that depends only on `seed`. */
function hashSeed(seed: number): number {
  return Math.abs(Math.sin(seed) * 43_758.5453) % 1;
}

/** Returns the luma of a scene, which is a sum of waves. */
export function renderScene({ sceneSeed, shiftX = 0, gain = 1 }: FakePhoto, edge: number) {
  const luma = new Float32Array(edge * edge).fill(110 * gain);
  for (let waveIndex = 0; waveIndex < WAVE_COUNT; waveIndex += 1) {
    const [columnWave, rowWave] = [shiftX, 0].map((shift, axisIndex) => {
      const seed = 100 * sceneSeed + 10 * waveIndex + axisIndex;
      const frequency = (4 + 3 * waveIndex) * hashSeed(seed + 2);
      const phase = 2 * Math.PI * hashSeed(seed + 4);
      return new Float32Array(edge).map((_, index) =>
        Math.sin(frequency * (index / edge + shift) + phase),
      );
    });
    const amplitude = (gain * 90) / (2 + waveIndex);
    for (let y = 0; y < edge; y += 1) {
      for (let x = 0; x < edge; x += 1) {
        luma[y * edge + x] += amplitude * columnWave[x] * rowWave[y];
      }
    }
  }
  return new Uint8Array(new Uint8ClampedArray(luma).buffer);
}

/** Returns, for each amplitude, a plain top quarter above grain. */
const getTextureRenderer = memoize((edge: number) =>
  memoize((amplitude: number) =>
    new Uint8Array(edge * edge).map((_, index) =>
      index < (edge * edge) / 4 ? 100 : 100 + amplitude * hashSeed(index),
    ),
  ),
);

export function renderFakePhoto(photo: FakePhoto, request: PixelRequest): PhotoPixels {
  const { isBlurred, width = 4000, captureTime = null } = photo;
  const scene = renderScene(photo, request.colorEdge);
  return {
    width,
    height: width * 0.75,
    captureTime,
    luma: getTextureRenderer(request.lumaEdge)(isBlurred ? 4 : 30),
    rgb: new Uint8Array(3 * scene.length).map((_, index) => scene[(index - (index % 3)) / 3]),
  };
}

/** A path for which `describePhoto` has no photo is damaged. See also nodePhotoPixels.ts. */
export function createFakePhotoPixels(
  describePhoto: (path: string) => Promise<FakePhoto | undefined> = async () => undefined,
): PhotoPixelsPort {
  return {
    async readPixels(path, request) {
      const photo = await describePhoto(path);
      return photo ? renderFakePhoto(photo, request) : null;
    },
  };
}

import { NO_MOTION, refineMotion, warpImage } from './alignImages';
import { hasSameStructure } from './compareBlocks';
import type { Fingerprint } from './fingerprint';
import { halveImage, matchExposure, type SquareImage } from './squareImage';

const MAX_ASPECT_DIFFERENCE = 0.03;
const MAX_MEAN_CHROMA_DIFFERENCE = 14;
/** Resizing and recompressing move a thumbnail's pixel by about 2 levels at most. */
const MAX_COPY_DIFFERENCE = 5;

const MIN_UNALIGNED_CORRELATION = 0.2;
const MIN_ALIGNED_CORRELATION = 0.8;
/** Bounds each parameter of `CameraMotion`. */
const MAX_MOTION = 0.16;
const MAX_EXPOSURE_RATIO = 2.2;
const MIN_TEMPLATE_FRACTION = 0.6;

function getAspectRatio({ width, height }: Fingerprint): number {
  return width / height;
}

function hasSameShapeAndColors(left: Fingerprint, right: Fingerprint): boolean {
  if (Math.abs(getAspectRatio(left) / getAspectRatio(right) - 1) > MAX_ASPECT_DIFFERENCE) {
    return false;
  }
  let remainingDifference = MAX_MEAN_CHROMA_DIFFERENCE * left.chroma.length;
  for (let index = 0; index < left.chroma.length && remainingDifference >= 0; index += 1) {
    remainingDifference -= Math.abs(left.chroma[index] - right.chroma[index]);
  }
  return remainingDifference >= 0;
}

/** True for the same picture, at any size or quality. */
export function isCopy(left: Fingerprint, right: Fingerprint): boolean {
  return (
    left.thumbnail.every(
      (value, index) => Math.abs(value - right.thumbnail[index]) <= MAX_COPY_DIFFERENCE,
    ) && hasSameShapeAndColors(left, right)
  );
}

/** A cheap estimate, up to 1, of how alike two photos are. They are not similar if it is 0. */
export function estimateSimilarity(left: Fingerprint, right: Fingerprint): number {
  if (!hasSameShapeAndColors(left, right)) {
    return 0;
  }
  const { correlation } = matchExposure(left.coarseThumbnail, right.coarseThumbnail);
  return correlation >= MIN_UNALIGNED_CORRELATION ? correlation : 0;
}

/** True for one scene, after a small camera motion and a change of exposure. */
function isRetake(left: Fingerprint, right: Fingerprint): boolean {
  const aspectRatio = getAspectRatio(left);
  let motion = NO_MOTION;

  /** Refines `motion`, and returns the warped `image`, or null if it does not match `reference`. */
  function alignImage(reference: SquareImage, image: SquareImage): Float32Array | null {
    motion = refineMotion(reference, image, motion, aspectRatio);
    const warped = warpImage(image, motion, aspectRatio);
    return matchExposure(reference, warped).correlation >= MIN_ALIGNED_CORRELATION ? warped : null;
  }

  const warped =
    alignImage(left.coarseThumbnail, right.coarseThumbnail) &&
    alignImage(halveImage(left.thumbnail), halveImage(right.thumbnail)) &&
    alignImage(left.thumbnail, right.thumbnail);
  if (!warped) {
    return false;
  }
  const { gain } = matchExposure(left.thumbnail, warped);
  return (
    motion.every((parameter) => Math.abs(parameter) <= MAX_MOTION) &&
    Math.max(gain, 1 / gain) <= MAX_EXPOSURE_RATIO &&
    hasSameStructure(left, warped, gain)
  );
}

/**
 * Two exposures differ almost everywhere. Images that no camera dated and that are mostly equal
 * share a template, and the rest, such as a caption, is what matters.
 */
function hasSharedTemplate(left: Fingerprint, right: Fingerprint): boolean {
  if (left.captureMs !== null && right.captureMs !== null) {
    return false;
  }
  const equalPixels = left.thumbnail.filter(
    (value, index) => Math.abs(value - right.thumbnail[index]) <= 1,
  );
  return equalPixels.length >= MIN_TEMPLATE_FRACTION * left.thumbnail.length;
}

/** Compares the pictures, whenever they were taken. */
export function areSimilar(left: Fingerprint, right: Fingerprint): boolean {
  return (
    isCopy(left, right) ||
    (estimateSimilarity(left, right) > 0 &&
      !hasSharedTemplate(left, right) &&
      isRetake(left, right))
  );
}

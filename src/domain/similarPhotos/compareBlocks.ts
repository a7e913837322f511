import { CHROMA_EDGE, type Fingerprint } from './fingerprint';
import { getEdge } from './squareImage';

const BLOCK_COUNT = CHROMA_EDGE ** 2;
const MIN_SLOPE_AGREEMENT = 0.65;
/** A block with this slope energy has half the weight of a richly textured one. */
const FAINT_BLOCK_ENERGY = 400;

/** Rounding to bytes gives a block a slope variation of about 10. */
const MIN_MARK_VARIATION = 30;
const MIN_MARK_CORRELATION = 0.45;
const MIN_LINE_CORRELATION = 0.7;
const MAX_PAPER_TINT = 25;
const NEUTRAL_CHROMA = 255 / 3;
const MAX_DIFFERING_TEXT_BLOCKS = 1;

/** Compares the differences between pixels `stride` apart, in one block of two aligned thumbnails. */
function compareSlopes(
  reference: Uint8Array,
  warped: Float32Array,
  blockIndex: number,
  stride: number,
) {
  const edge = getEdge(reference);
  const blockEdge = edge / CHROMA_EDGE;
  const top = Math.floor(blockIndex / CHROMA_EDGE) * blockEdge;
  const left = (blockIndex % CHROMA_EDGE) * blockEdge;
  const bottom = Math.min(top + blockEdge, edge - 1);
  const right = Math.min(left + blockEdge, edge - 1);
  let count = 0;
  let lumaSum = 0;
  let referenceSum = 0;
  let warpedSum = 0;
  let referenceEnergy = 0;
  let warpedEnergy = 0;
  let products = 0;
  for (let y = top; y < bottom; y += 1) {
    for (let index = y * edge + left; index < y * edge + right; index += 1) {
      if (warped[index] >= 0 && warped[index + stride] >= 0) {
        const referenceSlope = reference[index + stride] - reference[index];
        const warpedSlope = warped[index + stride] - warped[index];
        count += 1;
        lumaSum += reference[index];
        referenceSum += referenceSlope;
        warpedSum += warpedSlope;
        referenceEnergy += referenceSlope * referenceSlope;
        warpedEnergy += warpedSlope * warpedSlope;
        products += referenceSlope * warpedSlope;
      }
    }
  }
  // A variation leaves out the constant slope of uneven light.
  const referenceVariation = referenceEnergy - referenceSum ** 2 / count;
  const warpedVariation = warpedEnergy - warpedSum ** 2 / count;
  const covariation = products - (referenceSum * warpedSum) / count;
  const correlation = covariation / Math.sqrt(referenceVariation * warpedVariation);
  const hasMarks = Math.min(referenceVariation, warpedVariation) >= MIN_MARK_VARIATION;
  return {
    products,
    energy: referenceEnergy + warpedEnergy,
    meanLuma: lumaSum / count,
    hasSameMarks: hasMarks && correlation >= MIN_LINE_CORRELATION,
    hasDifferentMarks: hasMarks && correlation < MIN_MARK_CORRELATION,
  };
}

function isNeutralBlock({ chroma }: Fingerprint, blockIndex: number): boolean {
  const shares = chroma.subarray(2 * blockIndex, 2 * blockIndex + 2);
  return shares.every((share) => Math.abs(share - NEUTRAL_CHROMA) <= MAX_PAPER_TINT);
}

/**
 * Compares `reference` with a thumbnail that is aligned to it and that `gain` gives its contrast.
 * Each textured block counts once on each axis, so one shared edge, such as a horizon, does not
 * outweigh the rest. A few blocks may differ, as where someone moved, unless they may hold other
 * words: they are as bright and colorless as paper, or agree on one axis only, as lines of text do.
 */
export function hasSameStructure(
  reference: Fingerprint,
  warped: Float32Array,
  gain: number,
): boolean {
  const { thumbnail, coarseThumbnail } = reference;
  const scaled = warped.map((value) => value * gain);
  const frameLuma = coarseThumbnail.reduce((sum, value) => sum + value) / coarseThumbnail.length;
  let agreement = 0;
  let weight = 0;
  let differingTextCount = 0;
  for (let blockIndex = 0; blockIndex < BLOCK_COUNT; blockIndex += 1) {
    const axes = [1, getEdge(thumbnail)].map((stride) =>
      compareSlopes(thumbnail, scaled, blockIndex, stride),
    );
    for (const { products, energy } of axes) {
      agreement += (2 * products) / (energy + FAINT_BLOCK_ENERGY);
      weight += energy / (energy + FAINT_BLOCK_ENERGY);
    }
    const differsWhereBright = axes.some(
      ({ hasDifferentMarks, meanLuma }) => hasDifferentMarks && meanLuma >= 0.9 * frameLuma,
    );
    const differsOnPaper = differsWhereBright && isNeutralBlock(reference, blockIndex);
    const differsWithinLines =
      axes.some((axis) => axis.hasDifferentMarks) && axes.some((axis) => axis.hasSameMarks);
    differingTextCount += differsOnPaper || differsWithinLines ? 1 : 0;
  }
  return (
    agreement >= MIN_SLOPE_AGREEMENT * weight && differingTextCount <= MAX_DIFFERING_TEXT_BLOCKS
  );
}

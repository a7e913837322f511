/** One channel of a square image, in row order. */
export type SquareImage = Uint8Array | Float32Array;

export function getEdge(image: SquareImage): number {
  return Math.sqrt(image.length);
}

/** Halves each row with the kernel 1 3 3 1, and transposes the result. */
function halveRows(source: SquareImage, width: number): Float32Array {
  const height = source.length / width;
  const target = new Float32Array(source.length / 2);
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 2) {
      const index = y * width + x;
      const innerSum = source[index] + source[index + 1];
      const outerSum = x > 0 && x < width - 2 ? source[index - 1] + source[index + 2] : innerSum;
      target[(x / 2) * height + y] = (3 * innerSum + outerSum) / 8;
    }
  }
  return target;
}

/** Filters as it halves the edge, so that a shift by part of a pixel changes the result smoothly. */
export function halveImage(image: SquareImage): Float32Array {
  const edge = getEdge(image);
  return halveRows(halveRows(image, edge), edge);
}

export function getDotProduct(left: SquareImage, right: SquareImage): number {
  const { length } = left;
  let sum = 0;
  for (let index = 0; index < length; index += 1) {
    sum += left[index] * right[index];
  }
  return sum;
}

/**
 * Returns the correlation of two images, and the `gain` and `offset` that give `image` the exposure
 * of `reference`. A negative pixel of `image` counts as absent.
 */
export function matchExposure(reference: SquareImage, image: SquareImage) {
  const { length } = reference;
  let count = 0;
  let referenceSum = 0;
  let imageSum = 0;
  let referenceSquares = 0;
  let imageSquares = 0;
  let products = 0;
  for (let index = 0; index < length; index += 1) {
    const value = image[index];
    if (value >= 0) {
      const referenceValue = reference[index];
      count += 1;
      referenceSum += referenceValue;
      imageSum += value;
      referenceSquares += referenceValue * referenceValue;
      imageSquares += value * value;
      products += referenceValue * value;
    }
  }
  // The 1 keeps a uniform image from dividing by zero.
  const referenceNorm = Math.sqrt(1 + referenceSquares - referenceSum ** 2 / count);
  const imageNorm = Math.sqrt(1 + imageSquares - imageSum ** 2 / count);
  const gain = referenceNorm / imageNorm;
  return {
    correlation: (products - (referenceSum * imageSum) / count) / (referenceNorm * imageNorm),
    gain,
    offset: (referenceSum - gain * imageSum) / count,
  };
}

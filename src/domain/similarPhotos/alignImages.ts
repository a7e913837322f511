import { getDotProduct, getEdge, matchExposure, type SquareImage } from './squareImage';

const STEPS_PER_LEVEL = 2;
const SOLVER_SWEEP_COUNT = 12;
/** Holds a parameter near zero if the image does not determine it, as along a straight horizon. */
const DAMPING_RATIO = 0.02;
const ABSENT_PIXEL = -1;

/** Shift in x and y as fractions of the frame, zoom minus 1, and rotation in radians. */
type CameraMotion = readonly number[];

export const NO_MOTION: CameraMotion = [0, 0, 0, 0];

/** Resamples `image` under `motion`. A pixel that falls outside it is negative. */
export function warpImage(image: SquareImage, motion: CameraMotion, aspectRatio: number) {
  const [shiftX, shiftY, zoom, rotation] = motion;
  const edge = getEdge(image);
  const lastIndex = edge - 1;
  const center = lastIndex / 2;
  const scale = 1 + zoom;
  const shearX = rotation / aspectRatio;
  const shearY = rotation * aspectRatio;
  const warped = new Float32Array(image.length).fill(ABSENT_PIXEL);
  for (let y = 0; y < edge; y += 1) {
    let sourceX = center + shiftX * edge - scale * center - shearX * (y - center);
    let sourceY = center + shiftY * edge - shearY * center + scale * (y - center);
    for (let x = 0; x < edge; x += 1) {
      if (sourceX >= 0 && sourceY >= 0 && sourceX < lastIndex && sourceY < lastIndex) {
        const column = sourceX | 0;
        const row = sourceY | 0;
        const top = row * edge + column;
        const bottom = top + edge;
        const topValue = image[top] + (image[top + 1] - image[top]) * (sourceX - column);
        const bottomValue =
          image[bottom] + (image[bottom + 1] - image[bottom]) * (sourceX - column);
        warped[y * edge + x] = topValue + (bottomValue - topValue) * (sourceY - row);
      }
      sourceX += scale;
      sourceY += shearY;
    }
  }
  return warped;
}

/** Returns the derivative of each pixel of `image` by each parameter of `CameraMotion`. */
function getMotionDerivatives(image: SquareImage, aspectRatio: number): Float32Array[] {
  const edge = getEdge(image);
  const center = (edge - 1) / 2;
  const derivatives = NO_MOTION.map(() => new Float32Array(image.length));
  const [byShiftX, byShiftY, byZoom, byRotation] = derivatives;
  for (let y = 1; y < edge - 1; y += 1) {
    for (let x = 1; x < edge - 1; x += 1) {
      const index = y * edge + x;
      const slopeX = (image[index + 1] - image[index - 1]) / 2;
      const slopeY = (image[index + edge] - image[index - edge]) / 2;
      byShiftX[index] = slopeX * edge;
      byShiftY[index] = slopeY * edge;
      byZoom[index] = slopeX * (x - center) + slopeY * (y - center);
      byRotation[index] =
        slopeY * (x - center) * aspectRatio - (slopeX * (y - center)) / aspectRatio;
    }
  }
  return derivatives;
}

/** Solves the damped system `matrix` × result = `vector` by Gauss-Seidel iteration. */
function solveLinearSystem(matrix: Float32Array[], vector: number[]): Float32Array {
  const damping = 1 + DAMPING_RATIO * (matrix[0][0] + matrix[1][1]);
  const result = new Float32Array(vector.length);
  for (let sweepIndex = 0; sweepIndex < SOLVER_SWEEP_COUNT; sweepIndex += 1) {
    for (let row = 0; row < vector.length; row += 1) {
      const error = vector[row] - getDotProduct(matrix[row], result) - damping * result[row];
      result[row] += error / (matrix[row][row] + damping);
    }
  }
  return result;
}

/** Returns `reference` minus `warped` at the same exposure, and 0 for an absent pixel. */
function getResiduals(reference: SquareImage, warped: Float32Array): Float32Array {
  const { gain, offset } = matchExposure(reference, warped);
  return warped.map((value, index) => (value < 0 ? 0 : reference[index] - gain * value - offset));
}

/**
 * Improves `initialMotion`, which must be within about a pixel, so that the warped `image` matches
 * `reference`. This is the Lucas-Kanade method.
 */
export function refineMotion(
  reference: SquareImage,
  image: SquareImage,
  initialMotion: CameraMotion,
  aspectRatio: number,
): CameraMotion {
  const derivatives = getMotionDerivatives(reference, aspectRatio);
  const hessian = derivatives.map((row) =>
    Float32Array.from(derivatives, (column) => getDotProduct(row, column)),
  );
  let motion = initialMotion;
  for (let stepIndex = 0; stepIndex < STEPS_PER_LEVEL; stepIndex += 1) {
    const residuals = getResiduals(reference, warpImage(image, motion, aspectRatio));
    const gradient = derivatives.map((derivative) => getDotProduct(derivative, residuals));
    const step = solveLinearSystem(hessian, gradient);
    motion = motion.map((value, index) => value + step[index]);
  }
  return motion;
}

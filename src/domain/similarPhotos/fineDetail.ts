import { getEdge } from './squareImage';

const STRIP_WIDTH = 24;
const NOISE_SAMPLE_INTERVAL = 16;
const NOISE_QUANTILE = 0.1;
/** A higher estimate comes from a photo that has texture everywhere. */
const MAX_NOISE_ENERGY = 25 * STRIP_WIDTH;
/** A prime, so that the samples do not fall into columns. */
const LEVEL_SAMPLE_INTERVAL = 61;

const MIN_TEXT_ENERGY = 30 * STRIP_WIDTH;
/** The energy between two lines of text, as a fraction of the energy within one. */
const MAX_GAP_RATIO = 0.1;
const MAX_LINE_HEIGHT = 24;
/** How many rows a skewed line can rise or fall from one strip to the next. */
const MAX_LINE_DRIFT = 2;
const MIN_LINE_STRIP_COUNT = 3;

/** For each row of a narrow vertical strip, the sum of the squared second differences along it. */
type StripEnergies = Uint32Array;

/** Detailed rows between two plain rows. */
interface Band {
  topRow: number;
  bottomRow: number;
  /** Counts this strip and the adjacent ones before it that have the same band. */
  stripCount: number;
}

export interface FineDetail {
  /** Without the sensor's noise. Blur lowers it. */
  energy: number;
  /** The length of all lines of text, in sixteenths of the frame, less two for each line. */
  textLength: number;
  /** The fraction of the detail that lies in those lines. */
  textFraction: number;
  /** The fraction of the pixels that have the most common level. */
  backgroundFraction: number;
}

function sumEnergies(energies: StripEnergies): number {
  return energies.reduce((sum, energy) => sum + energy, 0);
}

function measureStrips(luma: Uint8Array, columnStride: number, rowStride: number) {
  const edge = getEdge(luma);
  const strips: StripEnergies[] = [];
  for (let startColumn = 0; startColumn < edge; startColumn += STRIP_WIDTH) {
    const spanLength = Math.min(STRIP_WIDTH + 2, edge - startColumn) * columnStride;
    const energies = new Uint32Array(edge);
    for (let row = 0; row < edge; row += 1) {
      const startIndex = row * rowStride + startColumn * columnStride;
      const endIndex = startIndex + spanLength;
      let previousValue = luma[startIndex + columnStride];
      let previousSlope = previousValue - luma[startIndex];
      let energy = 0;
      for (let index = startIndex + 2 * columnStride; index < endIndex; index += columnStride) {
        const slope = luma[index] - previousValue;
        const curvature = slope - previousSlope;
        energy += curvature * curvature;
        previousValue += slope;
        previousSlope = slope;
      }
      energies[row] = energy;
    }
    strips.push(energies);
  }
  return strips;
}

/** The plainest parts of a photo hold only noise, whose mean is about twice their energy. */
function estimateNoiseEnergy(strips: StripEnergies[]): number {
  const samples: number[] = [];
  for (const energies of strips) {
    for (let row = 0; row < energies.length; row += NOISE_SAMPLE_INTERVAL) {
      samples.push(energies[row]);
    }
  }
  const plainEnergy = Uint32Array.from(samples).sort()[Math.floor(samples.length * NOISE_QUANTILE)];
  return Math.min(2 * plainEnergy, MAX_NOISE_ENERGY);
}

function findBands(energies: StripEnergies): Band[] {
  const bands: Band[] = [];
  const lastRow = energies.length - 1;
  for (let row = 1; row < lastRow; row += 1) {
    const peak = energies[row];
    if (peak >= MIN_TEXT_ENERGY && peak > energies[row - 1] && peak >= energies[row + 1]) {
      const gap = peak * MAX_GAP_RATIO;
      let topRow = row - 1;
      let bottomRow = row + 1;
      while (topRow > 0 && energies[topRow] > gap && energies[topRow] < peak) {
        topRow -= 1;
      }
      while (bottomRow < lastRow && energies[bottomRow] > gap && energies[bottomRow] <= peak) {
        bottomRow += 1;
      }
      const isBounded = energies[topRow] <= gap && energies[bottomRow] <= gap;
      if (isBounded && bottomRow - topRow <= MAX_LINE_HEIGHT) {
        bands.push({ topRow, bottomRow, stripCount: 1 });
      }
    }
  }
  return bands;
}

/** A line of text is a band that continues through several strips, which is rare in a scene. */
function measureAxis(strips: StripEnergies[]) {
  let previousBands: Band[] = [];
  let totalEnergy = 0;
  let textEnergy = 0;
  let textLength = 0;
  for (const energies of strips) {
    const bands = findBands(energies);
    for (const band of bands) {
      const previousBand = previousBands.find(
        ({ topRow, bottomRow }) =>
          Math.abs(topRow - band.topRow) <= MAX_LINE_DRIFT &&
          Math.abs(bottomRow - band.bottomRow) <= MAX_LINE_DRIFT,
      );
      band.stripCount += previousBand?.stripCount ?? 0;
      if (band.stripCount >= MIN_LINE_STRIP_COUNT) {
        textLength += 1;
        textEnergy += sumEnergies(energies.subarray(band.topRow, band.bottomRow));
      }
    }
    totalEnergy += sumEnergies(energies);
    previousBands = bands;
  }
  return { totalEnergy, textLength, textFraction: textEnergy / (1 + totalEnergy) };
}

function measureBackgroundFraction(luma: Uint8Array): number {
  const countsByLevel = new Uint32Array(256);
  for (let index = 0; index < luma.length; index += LEVEL_SAMPLE_INTERVAL) {
    countsByLevel[luma[index]] += 1;
  }
  return (Math.max(...countsByLevel) * LEVEL_SAMPLE_INTERVAL) / luma.length;
}

/** Reads `luma` along both axes, because a page can be photographed sideways. */
export function measureFineDetail(luma: Uint8Array): FineDetail {
  const edge = getEdge(luma);
  const stripsByAxis = [measureStrips(luma, 1, edge), measureStrips(luma, edge, 1)];
  const strips = stripsByAxis.flat();
  const [horizontal, vertical] = stripsByAxis.map(measureAxis);
  const meanEnergy = (horizontal.totalEnergy + vertical.totalEnergy) / (strips.length * edge);
  return {
    energy: Math.max(0, meanEnergy - estimateNoiseEnergy(strips)),
    textLength: Math.max(horizontal.textLength, vertical.textLength),
    textFraction: Math.max(horizontal.textFraction, vertical.textFraction),
    backgroundFraction: measureBackgroundFraction(luma),
  };
}

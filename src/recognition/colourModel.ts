import {
  CLIPPING_LEVEL,
  computeCovariance,
  computeGainResponse,
  convertToLogRgb,
} from './colourSpace';
import type { LogRgb, Spread } from './colourSpace';
import type { CostMatrix } from './countAssignment';
import {
  addMatrices,
  addVectors,
  computeDeterminant,
  createCovariance,
  invertMatrix,
  measureDeviation,
  multiplyElements,
  ONES,
  scaleVector,
  transformVector,
  ZERO,
} from './matrix';
import type { Matrix } from './matrix';
import { getReferenceColours } from './palette';
import { computeSum } from './statistics';
import type { ScanInput } from './types';
import { getPieceSlots } from '../cube/pieces';
import { COLOURS } from '../cube/types';
import type { Vector } from '../cube/types';

/** What one cube looks like to one camera. A sample is its colour plus the gain of its face. */
export interface ColourModel {
  /** In `COLOURS` order. */
  readonly colours: readonly LogRgb[];
  /** The exposure and white balance of each capture. */
  readonly gains: readonly Vector[];
}

/** What is assumed of one colour before the samples are seen. */
interface ColourPrior {
  readonly reference: LogRgb;
  readonly colourPrecision: Matrix;
  readonly samplePrecision: Matrix;
  /** The cost of a sample that matches exactly, which is higher for a colour that varies more. */
  readonly baseCost: number;
}

export interface Observations {
  readonly samples: readonly LogRgb[];
  readonly faceLength: number;
  readonly centreIndices: readonly number[];
  /** In `COLOURS` order. */
  readonly priors: readonly ColourPrior[];
}

/** Between stickers of one colour on one face. */
const SAMPLE_SPREAD: Spread = { brightness: 0.12, tint: 0.04, haze: 15, noise: 5 };
/** Between cubes and cameras. */
const COLOUR_SPREAD: Spread = { brightness: 0.15, tint: 0.1, haze: 30, noise: 15 };
/** Between the captures of one scan: exposure, then white balance. */
const FACE_GAIN_COVARIANCE = createCovariance(0.2, 0.07);
/** Between scans. */
const SCAN_GAIN_COVARIANCE = createCovariance(0.4, 0.2);
/** Samples follow Student's t-distribution, so that one reflection cannot move the model. */
const DEGREES_OF_FREEDOM = 4;
/** A white centre can carry a logo of any colour, which caps the cost of calling it white. */
const LOGO_COST = 8;
/** Cameras disagree on the hues of red and orange, but orange always has more green. */
const REVERSED_ORANGE_COST = 20;

export const FACE_GAIN_PRECISION = invertMatrix(FACE_GAIN_COVARIANCE);
const SCAN_GAIN_PRECISION = invertMatrix(SCAN_GAIN_COVARIANCE);

const WHITE = COLOURS.indexOf('W');
const RED = COLOURS.indexOf('R');
const ORANGE = COLOURS.indexOf('O');
const GREEN_CHANNEL = 1;

function createPrior(reference: LogRgb): ColourPrior {
  const sampleCovariance = computeCovariance(reference, SAMPLE_SPREAD);
  return {
    reference,
    colourPrecision: invertMatrix(computeCovariance(reference, COLOUR_SPREAD)),
    samplePrecision: invertMatrix(sampleCovariance),
    baseCost: Math.log(computeDeterminant(sampleCovariance)) / 2,
  };
}

export function createObservations({ size, samples, hasBlackStickers }: ScanInput): Observations {
  return {
    samples: samples.map(convertToLogRgb),
    faceLength: size * size,
    centreIndices: getPieceSlots(size).centres.filter((index) => index < samples.length),
    priors: getReferenceColours(hasBlackStickers).map(convertToLogRgb).map(createPrior),
  };
}

/** The reference colours at the same `exposure` on every face. */
export function createModel(
  { samples, faceLength, priors }: Observations,
  exposure = 0,
): ColourModel {
  return {
    colours: priors.map(({ reference }) => reference),
    gains: new Array<Vector>(samples.length / faceLength).fill(scaleVector(ONES, exposure)),
  };
}

/** Indexed by face, then by colour. */
export function predictColours({ colours, gains }: ColourModel): LogRgb[][] {
  const responses = colours.map(computeGainResponse);
  return gains.map((gain) =>
    colours.map((colour, label) => addVectors(colour, multiplyElements(gain, responses[label]))),
  );
}

/** A clipped channel agrees with any brighter prediction. */
export function computeResidual(sample: LogRgb, prediction: LogRgb): Vector {
  return [
    sample[0] >= CLIPPING_LEVEL && prediction[0] > sample[0] ? 0 : sample[0] - prediction[0],
    sample[1] >= CLIPPING_LEVEL && prediction[1] > sample[1] ? 0 : sample[1] - prediction[1],
    sample[2] >= CLIPPING_LEVEL && prediction[2] > sample[2] ? 0 : sample[2] - prediction[2],
  ];
}

function computeSampleCost(deviation: number): number {
  return ((DEGREES_OF_FREEDOM + 3) / 2) * Math.log(1 + deviation / DEGREES_OF_FREEDOM);
}

/** The weight at which least squares minimises `computeSampleCost`. */
export function computeSampleWeight(deviation: number): number {
  return (DEGREES_OF_FREEDOM + 3) / (DEGREES_OF_FREEDOM + deviation);
}

export function computeCosts(observations: Observations, model: ColourModel): CostMatrix {
  const { samples, faceLength, centreIndices, priors } = observations;
  const predictions = predictColours(model);
  const costs = samples.map((sample, index) =>
    predictions[Math.floor(index / faceLength)].map((prediction, label) => {
      const { samplePrecision, baseCost } = priors[label];
      const deviation = measureDeviation(computeResidual(sample, prediction), samplePrecision);
      return baseCost + computeSampleCost(deviation);
    }),
  );
  for (const index of centreIndices) {
    costs[index][WHITE] = Math.min(costs[index][WHITE], priors[WHITE].baseCost + LOGO_COST);
  }
  return costs;
}

/** The likeliest gain that the faces have in common. */
export function estimateScanGain(gains: readonly Vector[]): Vector {
  const gainSum = gains.reduce((sum, gain) => addVectors(sum, gain), ZERO);
  const precision = addMatrices(SCAN_GAIN_PRECISION, FACE_GAIN_PRECISION, gains.length);
  return transformVector(invertMatrix(precision), transformVector(FACE_GAIN_PRECISION, gainSum));
}

/** The negative log-probability of the model itself. */
export function computePriorCost(
  { priors }: Observations,
  { colours, gains }: ColourModel,
): number {
  const scanGain = estimateScanGain(gains);
  const deviations = [
    measureDeviation(scanGain, SCAN_GAIN_PRECISION),
    ...gains.map((gain) => measureDeviation(addVectors(gain, scanGain, -1), FACE_GAIN_PRECISION)),
    ...priors.map(({ reference, colourPrecision }, label) =>
      measureDeviation(addVectors(colours[label], reference, -1), colourPrecision),
    ),
  ];
  const isOrangeReversed = colours[ORANGE][GREEN_CHANNEL] < colours[RED][GREEN_CHANNEL];
  return computeSum(deviations) / 2 + (isOrangeReversed ? REVERSED_ORANGE_COST : 0);
}

import type { CostMatrix, Labels } from './countAssignment';
import { getReferenceColours } from './palette';
import { computeMean, computeSum } from './statistics';
import type { Rgb, ScanInput } from './types';

/** Red, green and blue as `log(value + BLACK_OFFSET)`, where exposure is close to a shift. */
type LogRgb = Rgb;

/** Standard deviations in log RGB, along the grey axis and across it. */
interface Spread {
  readonly brightness: number;
  readonly chroma: number;
}

/** What one cube looks like to one camera. */
export interface ColourModel {
  /** In `COLOURS` order, at a gain of zero. */
  readonly colours: readonly LogRgb[];
  /** The exposure and white balance of each capture. */
  readonly gains: readonly LogRgb[];
}

export interface Observations {
  readonly samples: readonly LogRgb[];
  readonly faceLength: number;
  readonly referenceColours: readonly LogRgb[];
}

/** Damps the noise and the glare of a dark channel, which a plain logarithm would magnify. */
const BLACK_OFFSET = 40;
/** From this level a channel only gives a lower bound. */
const CLIPPING_LEVEL = Math.log(250 + BLACK_OFFSET);

const SAMPLE_SPREAD: Spread = { brightness: 0.15, chroma: 0.06 };
const COLOUR_SPREAD: Spread = { brightness: 0.4, chroma: 0.2 };
const FACE_GAIN_SPREAD: Spread = { brightness: 0.3, chroma: 0.08 };
const MEAN_GAIN_SPREAD: Spread = { brightness: 0.8, chroma: 0.25 };
/** Samples follow Student's t-distribution, so that one reflection cannot move the model. */
const DEGREES_OF_FREEDOM = 4;

const ZERO: LogRgb = [0, 0, 0];

const add = (a: LogRgb, b: LogRgb): LogRgb => [a[0] + b[0], a[1] + b[1], a[2] + b[2]];
const subtract = (a: LogRgb, b: LogRgb): LogRgb => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
const multiply = (a: LogRgb, b: LogRgb): LogRgb => [a[0] * b[0], a[1] * b[1], a[2] * b[2]];
const mapChannels = (a: LogRgb, convert: (value: number) => number): LogRgb => [
  convert(a[0]),
  convert(a[1]),
  convert(a[2]),
];

/** Scales the component along the grey axis and the component across it separately. */
function scaleComponents(a: LogRgb, brightnessFactor: number, chromaFactor: number): LogRgb {
  const shift = ((a[0] + a[1] + a[2]) / 3) * (brightnessFactor - chromaFactor);
  return [a[0] * chromaFactor + shift, a[1] * chromaFactor + shift, a[2] * chromaFactor + shift];
}

/** The squared Mahalanobis length of `a`. */
function measureDeviation(a: LogRgb, { brightness, chroma }: Spread): number {
  const sum = a[0] + a[1] + a[2];
  const greyPart = (sum * sum) / 3;
  const total = a[0] * a[0] + a[1] * a[1] + a[2] * a[2];
  return greyPart / (brightness * brightness) + (total - greyPart) / (chroma * chroma);
}

function convertToLogRgb(rgb: Rgb): LogRgb {
  return mapChannels(rgb, (value) => Math.log(value + BLACK_OFFSET));
}

export function createObservations({ size, samples, hasBlackStickers }: ScanInput): Observations {
  return {
    samples: samples.map(convertToLogRgb),
    faceLength: size * size,
    referenceColours: getReferenceColours(hasBlackStickers).map(convertToLogRgb),
  };
}

/** The reference colours under the same `gain` on every face. */
export function createModel(observations: Observations, gain = ZERO): ColourModel {
  const { samples, faceLength, referenceColours } = observations;
  return {
    colours: referenceColours,
    gains: new Array<LogRgb>(samples.length / faceLength).fill(gain),
  };
}

/** The share of a gain that reaches each channel: a black channel stays black at any exposure. */
function computeGainResponse(colour: LogRgb): LogRgb {
  return mapChannels(colour, (value) => Math.max(0, 1 - BLACK_OFFSET / Math.exp(value)));
}

/** Indexed by face, then by colour. */
function predictColours({ colours, gains }: ColourModel): LogRgb[][] {
  const responses = colours.map(computeGainResponse);
  return gains.map((gain) =>
    colours.map((colour, index) => add(colour, multiply(gain, responses[index]))),
  );
}

function computeResidual(sample: LogRgb, prediction: LogRgb): LogRgb {
  return [
    sample[0] >= CLIPPING_LEVEL && prediction[0] > sample[0] ? 0 : sample[0] - prediction[0],
    sample[1] >= CLIPPING_LEVEL && prediction[1] > sample[1] ? 0 : sample[1] - prediction[1],
    sample[2] >= CLIPPING_LEVEL && prediction[2] > sample[2] ? 0 : sample[2] - prediction[2],
  ];
}

export function computeCosts(observations: Observations, model: ColourModel): CostMatrix {
  const predictions = predictColours(model);
  return observations.samples.map((sample, index) =>
    predictions[Math.floor(index / observations.faceLength)].map((prediction) => {
      const deviation = measureDeviation(computeResidual(sample, prediction), SAMPLE_SPREAD);
      return ((DEGREES_OF_FREEDOM + 3) / 2) * Math.log(1 + deviation / DEGREES_OF_FREEDOM);
    }),
  );
}

function computeMeanGain(gains: readonly LogRgb[]): LogRgb {
  return mapChannels([0, 1, 2], (channel) => computeMean(gains.map((gain) => gain[channel])));
}

/** The negative log-probability of the model itself. */
export function computePriorCost({ referenceColours }: Observations, model: ColourModel): number {
  const meanGain = computeMeanGain(model.gains);
  const deviations = [
    measureDeviation(meanGain, MEAN_GAIN_SPREAD),
    ...model.gains.map((gain) => measureDeviation(subtract(gain, meanGain), FACE_GAIN_SPREAD)),
    ...model.colours.map((colour, index) =>
      measureDeviation(subtract(colour, referenceColours[index]), COLOUR_SPREAD),
    ),
  ];
  return computeSum(deviations) / 2;
}

/**
 * One robust Newton step for each parameter: `getParameterIndex` names the one that a sample
 * depends on, and `getResponse` is the derivative of its prediction by that parameter.
 */
function computeSteps(
  observations: Observations,
  model: ColourModel,
  labels: Labels,
  priorOffsets: readonly LogRgb[],
  priorSpread: Spread,
  getParameterIndex: (face: number, label: number) => number,
  getResponse: (label: number) => LogRgb,
): LogRgb[] {
  const predictions = predictColours(model);
  const gradients = priorOffsets.map((offset) => applyPrecision(offset, priorSpread, -1));
  const weightSums = priorOffsets.map(() => 0);
  observations.samples.forEach((sample, index) => {
    const face = Math.floor(index / observations.faceLength);
    const label = labels[index];
    const residual = computeResidual(sample, predictions[face][label]);
    const deviation = measureDeviation(residual, SAMPLE_SPREAD);
    const weight = (DEGREES_OF_FREEDOM + 3) / (DEGREES_OF_FREEDOM + deviation);
    const gradient = multiply(applyPrecision(residual, SAMPLE_SPREAD, weight), getResponse(label));
    const parameter = getParameterIndex(face, label);
    gradients[parameter] = add(gradients[parameter], gradient);
    weightSums[parameter] += weight;
  });
  return gradients.map((gradient, parameter) => {
    const getStepSize = (component: keyof Spread) =>
      1 / (weightSums[parameter] / SAMPLE_SPREAD[component] ** 2 + priorSpread[component] ** -2);
    return scaleComponents(gradient, getStepSize('brightness'), getStepSize('chroma'));
  });
}

function applyPrecision(a: LogRgb, { brightness, chroma }: Spread, weight: number): LogRgb {
  return scaleComponents(a, weight / (brightness * brightness), weight / (chroma * chroma));
}

export function refineGains(
  observations: Observations,
  model: ColourModel,
  labels: Labels,
): ColourModel {
  const responses = model.colours.map(computeGainResponse);
  const meanGain = computeMeanGain(model.gains);
  const faceCount = model.gains.length;
  const shrink = (component: keyof Spread) =>
    1 / (1 + FACE_GAIN_SPREAD[component] ** 2 / MEAN_GAIN_SPREAD[component] ** 2 / faceCount);
  const centre = scaleComponents(meanGain, shrink('brightness'), shrink('chroma'));
  const steps = computeSteps(
    observations,
    model,
    labels,
    model.gains.map((gain) => subtract(gain, centre)),
    FACE_GAIN_SPREAD,
    (face) => face,
    (label) => responses[label],
  );
  return { ...model, gains: model.gains.map((gain, face) => add(gain, steps[face])) };
}

export function refineColours(
  observations: Observations,
  model: ColourModel,
  labels: Labels,
): ColourModel {
  const steps = computeSteps(
    observations,
    model,
    labels,
    model.colours.map((colour, label) => subtract(colour, observations.referenceColours[label])),
    COLOUR_SPREAD,
    (_, label) => label,
    () => [1, 1, 1],
  );
  return { ...model, colours: model.colours.map((colour, label) => add(colour, steps[label])) };
}

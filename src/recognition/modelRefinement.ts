import {
  computeResidual,
  computeSampleWeight,
  estimateScanGain,
  FACE_GAIN_PRECISION,
  predictColours,
} from './colourModel';
import type { ColourModel, Observations } from './colourModel';
import { computeGainResponse } from './colourSpace';
import type { Labels } from './countAssignment';
import {
  addMatrices,
  addVectors,
  invertMatrix,
  measureDeviation,
  multiplyElements,
  ONES,
  scaleMatrix,
  transformVector,
  ZERO,
} from './matrix';
import type { Matrix } from './matrix';
import type { Vector } from '../cube/types';

/** The weighted residuals of the samples that have one colour on one face. */
interface SampleGroup {
  readonly face: number;
  readonly label: number;
  readonly precision: Matrix;
  weightSum: number;
  residualSum: Vector;
}

function groupSamples(
  { samples, faceLength, priors }: Observations,
  model: ColourModel,
  labels: Labels,
): SampleGroup[] {
  const predictions = predictColours(model);
  const groups = new Map<number, SampleGroup>();
  samples.forEach((sample, index) => {
    const face = Math.floor(index / faceLength);
    const label = labels[index];
    const precision = priors[label].samplePrecision;
    const residual = computeResidual(sample, predictions[face][label]);
    const weight = computeSampleWeight(measureDeviation(residual, precision));
    const key = face * priors.length + label;
    const group = groups.get(key) ?? { face, label, precision, weightSum: 0, residualSum: ZERO };
    group.weightSum += weight;
    group.residualSum = addVectors(group.residualSum, residual, weight);
    groups.set(key, group);
  });
  return Array.from(groups.values());
}

/** One Gauss-Newton step. `getResponse` is the derivative of a colour's prediction by `value`. */
function stepParameter(
  value: Vector,
  prior: { mean: Vector; precision: Matrix },
  groups: readonly SampleGroup[],
  getResponse: (label: number) => Vector,
): Vector {
  let hessian = prior.precision;
  let gradient = transformVector(prior.precision, addVectors(prior.mean, value, -1));
  for (const { label, precision, weightSum, residualSum } of groups) {
    const response = getResponse(label);
    hessian = addMatrices(hessian, scaleMatrix(precision, response), weightSum);
    gradient = addVectors(
      gradient,
      multiplyElements(response, transformVector(precision, residualSum)),
    );
  }
  return addVectors(value, transformVector(invertMatrix(hessian), gradient));
}

export function refineGains(
  observations: Observations,
  model: ColourModel,
  labels: Labels,
): ColourModel {
  const groups = groupSamples(observations, model, labels);
  const responses = model.colours.map(computeGainResponse);
  const prior = { mean: estimateScanGain(model.gains), precision: FACE_GAIN_PRECISION };
  const gains = model.gains.map((gain, face) => {
    const faceGroups = groups.filter((group) => group.face === face);
    return stepParameter(gain, prior, faceGroups, (label) => responses[label]);
  });
  return { ...model, gains };
}

export function refineColours(
  observations: Observations,
  model: ColourModel,
  labels: Labels,
): ColourModel {
  const groups = groupSamples(observations, model, labels);
  const colours = observations.priors.map(({ reference, colourPrecision }, label) => {
    const prior = { mean: reference, precision: colourPrecision };
    const colourGroups = groups.filter((group) => group.label === label);
    return stepParameter(model.colours[label], prior, colourGroups, () => ONES);
  });
  return { ...model, colours };
}

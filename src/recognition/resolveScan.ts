import { createObservations } from './colourModel';
import type { Observations } from './colourModel';
import { computeConfidences } from './confidence';
import { sumCosts } from './countAssignment';
import type { Labels } from './countAssignment';
import { listPlausibleRotations } from './faceRotations';
import { fitByCount, refineFit } from './fit';
import type { Fit } from './fit';
import { assignByPiece, findSolvableLabels } from './pieceAssignment';
import { findLikeliestScheme, getStandardScheme } from './schemes';
import type { SchemeChoice } from './schemes';
import { findMinimum } from './statistics';
import type { ScanInput, ScanResult } from './types';
import { getFaceletCount } from '../cube/geometry';
import type { Permutation } from '../cube/moves';
import { COLOURS } from '../cube/types';
import type { CubeSize, Face } from '../cube/types';

/** The evidence that real pieces may overrule: about one clearly seen pair of stickers. */
const MAX_PIECE_COST = 20;
/** Much less for twist, flip and parity, which a real cube can have wrong. */
const MAX_SOLVABILITY_COST = 4;

/** The cost that rotating faces must save on a cube that is solvable as captured. */
const MIN_ROTATION_GAIN = 6;

interface PieceFit extends Fit {
  readonly isSolvable: boolean;
}

function fitByPiece(observations: Observations, start: Fit, scheme: SchemeChoice): PieceFit {
  const { solved, priorCost } = scheme;
  const fit = refineFit(
    observations,
    { model: start.model, labels: assignByPiece(start.costs, solved) },
    (costs) => assignByPiece(costs, solved),
  );
  const labels = findSolvableLabels(fit.costs, solved, fit.labels);
  const extraCost = labels
    ? sumCosts(fit.costs, labels) - sumCosts(fit.costs, fit.labels)
    : Infinity;
  const totalCost = fit.totalCost + priorCost + Math.min(extraCost, MAX_SOLVABILITY_COST);
  return labels && extraCost <= MAX_SOLVABILITY_COST
    ? { ...fit, labels, totalCost, isSolvable: true }
    : { ...fit, totalCost, isSolvable: false };
}

function fitAnyScheme(size: CubeSize, observations: Observations, countFit: Fit): PieceFit {
  const standardFit = fitByPiece(observations, countFit, getStandardScheme(size, countFit.costs));
  if (standardFit.labels.join() === countFit.labels.join()) return standardFit;
  const otherFit = fitByPiece(observations, countFit, findLikeliestScheme(size, countFit.costs));
  return findMinimum([standardFit, otherFit], ({ totalCost }) => totalCost);
}

function permute<Value>(values: readonly Value[], permutation: Permutation): Value[] {
  return permutation.map((source) => values[source]);
}

/** The solvable cubes that rotating some of the captures gives, at a cost below `maxCost`. */
function listRotatedFits(
  size: CubeSize,
  observations: Observations,
  countFit: Fit,
  maxCost: number,
) {
  const scheme = getStandardScheme(size, countFit.costs);
  return listPlausibleRotations(countFit.labels, scheme.solved)
    .filter(({ rotatedFaces }) => rotatedFaces.length > 0)
    .map(({ rotatedFaces, permutation }) => ({
      rotatedFaces,
      fit: fitByPiece(
        { ...observations, samples: permute(observations.samples, permutation) },
        { ...countFit, costs: permute(countFit.costs, permutation) },
        scheme,
      ),
    }))
    .filter(({ fit }) => fit.isSolvable && fit.totalCost < maxCost);
}

function createResult(size: CubeSize, fit: Fit, rotatedFaces: readonly Face[] = []): ScanResult {
  const labels: Labels = fit.labels;
  return {
    facelets: labels.map((label) => COLOURS[label]),
    faceletConfidences: computeConfidences(fit.costs, labels, size * size),
    rotatedFaces,
  };
}

/**
 * Reads the colours of a whole cube. Pieces and solvability settle doubtful samples only: a cube
 * that clearly breaks a rule is returned as seen, for validation to report.
 */
export function resolveScan(input: ScanInput): ScanResult {
  const { size, samples } = input;
  if (samples.length !== getFaceletCount(size)) {
    throw new Error(
      `Expected ${getFaceletCount(size)} samples for size ${size}, received ${samples.length}`,
    );
  }
  const observations = createObservations(input);
  const countFit = fitByCount(input, observations);
  const pieceFit = fitAnyScheme(size, observations, countFit);
  const maxCost = countFit.totalCost + MAX_PIECE_COST;
  const hasRealPieces = pieceFit.totalCost < maxCost;
  if (pieceFit.isSolvable && pieceFit.totalCost < countFit.totalCost + MIN_ROTATION_GAIN)
    return createResult(size, pieceFit);

  const rotatedFits = listRotatedFits(
    size,
    observations,
    countFit,
    Math.min(maxCost, pieceFit.isSolvable ? pieceFit.totalCost - MIN_ROTATION_GAIN : Infinity),
  );
  if (rotatedFits.length === 1) {
    return createResult(size, rotatedFits[0].fit, rotatedFits[0].rotatedFaces);
  }
  return createResult(size, hasRealPieces ? pieceFit : countFit);
}

import { createObservations } from './colourModel';
import type { Observations } from './colourModel';
import { createResult } from './confidence';
import { sumCosts } from './countAssignment';
import { listPlausibleRotations } from './faceRotations';
import { haveSameLabels, listCountFits, refineFit } from './fit';
import type { Fit } from './fit';
import { assignByPiece, findSolvableLabels } from './pieceAssignment';
import { findLikeliestScheme, getStandardScheme } from './schemes';
import type { SchemeChoice } from './schemes';
import type { ScanInput, ScanResult } from './types';
import { findMinimum } from '../cube/arrays';
import { getFaceletCount } from '../cube/geometry';
import { applyPermutation } from '../cube/moves';
import type { CubeSize } from '../cube/types';

// Costs are negative log-likelihoods. Relabelling one clearly seen sticker costs about 10.

/** The evidence that may be overruled to make every piece a real one. */
const MAX_PIECE_COST = 25;
/** Much less for twist, flip and parity, which a real cube can have wrong. */
const MAX_SOLVABILITY_COST = 4;
/** The cost that rotating faces must save on a cube that can also be read without it. */
const MIN_ROTATION_SAVING = 6;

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
  const totalCost = fit.totalCost + priorCost;
  const labels = findSolvableLabels(fit.costs, solved, fit.labels);
  if (labels !== null) {
    const extraCost = sumCosts(fit.costs, labels) - sumCosts(fit.costs, fit.labels);
    if (extraCost <= MAX_SOLVABILITY_COST) {
      return { ...fit, labels, totalCost: totalCost + extraCost, isSolvable: true };
    }
  }
  return { ...fit, totalCost: totalCost + MAX_SOLVABILITY_COST, isSolvable: false };
}

/** The best fit with real pieces, under any colour arrangement. `countFits` has the best first. */
function fitAnyScheme(size: CubeSize, observations: Observations, countFits: Fit[]): PieceFit {
  const [best, ...alternatives] = countFits;
  const fitStandard = (start: Fit) =>
    fitByPiece(observations, start, getStandardScheme(size, start.costs));
  const standardFit = fitStandard(best);
  if (haveSameLabels(standardFit, best)) return standardFit;
  return findMinimum(
    [
      standardFit,
      ...alternatives.map(fitStandard),
      fitByPiece(observations, best, findLikeliestScheme(size, best.costs)),
    ],
    ({ totalCost }) => totalCost,
  );
}

/** The solvable cubes that rotating some of the captures gives. */
function listRotatedFits(size: CubeSize, observations: Observations, countFit: Fit) {
  const scheme = getStandardScheme(size, countFit.costs);
  return listPlausibleRotations(countFit.labels, scheme.solved)
    .filter(({ rotatedFaces }) => rotatedFaces.length > 0)
    .map(({ rotatedFaces, permutation }) => {
      const rotate = <Value>(facelets: readonly Value[]) =>
        applyPermutation({ size, facelets }, permutation).facelets;
      const fit = fitByPiece(
        { ...observations, samples: rotate(observations.samples) },
        { ...countFit, costs: rotate(countFit.costs) },
        scheme,
      );
      return { ...fit, rotatedFaces };
    })
    .filter(({ isSolvable }) => isSolvable);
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
  const countFits = listCountFits(input, observations);
  const [countFit] = countFits;
  const pieceFit = fitAnyScheme(size, observations, countFits);
  const maxCost = countFit.totalCost + MAX_PIECE_COST;
  const unrotatedResult = createResult(size, pieceFit.totalCost < maxCost ? pieceFit : countFit);

  const minSaving = pieceFit.isSolvable ? MIN_ROTATION_SAVING : 0;
  const maxRotatedCost = Math.min(maxCost, pieceFit.totalCost - minSaving);
  // No rotation can cost less than the fit that ignores pieces.
  if (maxRotatedCost < countFit.totalCost) return unrotatedResult;
  const rotatedFits = listRotatedFits(size, observations, countFit).filter(
    ({ totalCost }) => totalCost < maxRotatedCost,
  );
  if (rotatedFits.length !== 1) return unrotatedResult;
  return { ...createResult(size, rotatedFits[0]), rotatedFaces: rotatedFits[0].rotatedFaces };
}

import { computeCosts, computePriorCost, createModel } from './colourModel';
import type { ColourModel, Observations } from './colourModel';
import { assignByCount, sumCosts } from './countAssignment';
import type { CostMatrix, Labels } from './countAssignment';
import { classifyByHsv } from './hsvRule';
import { refineColours, refineGains } from './modelRefinement';
import type { ScanInput } from './types';
import { findMinimum } from '../cube/arrays';
import { COLOURS } from '../cube/types';
import type { Colour } from '../cube/types';

/** Labels, and the colour model that explains the samples best under them. */
export interface Fit {
  readonly labels: Labels;
  readonly model: ColourModel;
  readonly costs: CostMatrix;
  /** The negative log-posterior. Lower is better. */
  readonly totalCost: number;
}

const MAX_ITERATION_COUNT = 6;
const STEPS_PER_ITERATION = 3;
/** The gains settle first, so that the colours do not absorb the exposure. */
const INITIAL_GAIN_STEP_COUNT = 3;
/** One bright and one dim start, as natural logarithms. */
const START_EXPOSURES = [0.3, -0.5];

export function haveSameLabels(a: Fit, b: Fit): boolean {
  return a.labels.join() === b.labels.join();
}

/** Alternates between estimating the model and `assignLabels`, until the labels are stable. */
export function refineFit(
  observations: Observations,
  start: Pick<Fit, 'labels' | 'model'>,
  assignLabels: (costs: CostMatrix) => Labels,
): Fit {
  let { labels, model } = start;
  for (let iteration = 1; ; iteration++) {
    for (let step = 0; step < STEPS_PER_ITERATION; step++) {
      model = refineColours(observations, refineGains(observations, model, labels), labels);
    }
    const costs = computeCosts(observations, model);
    const previousLabels = labels;
    labels = assignLabels(costs);
    if (iteration === MAX_ITERATION_COUNT || labels.join() === previousLabels.join()) {
      const totalCost = sumCosts(costs, labels) + computePriorCost(observations, model);
      return { labels, model, costs, totalCost };
    }
  }
}

function swapLabels(labels: Labels, first: Colour, second: Colour): Labels {
  const a = COLOURS.indexOf(first);
  const b = COLOURS.indexOf(second);
  return labels.map((label) => (label === a || label === b ? a + b - label : label));
}

/** The distinct fits from several starts, best first. No colour has more than size² samples. */
export function listCountFits(input: ScanInput, observations: Observations): Fit[] {
  const assignLabels = (costs: CostMatrix) => assignByCount(costs, observations.faceLength);
  function fitFrom(labels: Labels, startModel = createModel(observations)): Fit {
    let model = startModel;
    for (let step = 0; step < INITIAL_GAIN_STEP_COUNT; step++) {
      model = refineGains(observations, model, labels);
    }
    return refineFit(observations, { labels, model }, assignLabels);
  }

  const fits = [
    fitFrom(classifyByHsv(input).map((colour) => COLOURS.indexOf(colour))),
    ...START_EXPOSURES.map((exposure) => {
      const model = createModel(observations, exposure);
      return fitFrom(assignLabels(computeCosts(observations, model)), model);
    }),
  ];
  // A fit can group the samples correctly and still confuse the names of two groups.
  const { labels } = findMinimum(fits, ({ totalCost }) => totalCost);
  fits.push(fitFrom(swapLabels(labels, 'R', 'O')), fitFrom(swapLabels(labels, 'W', 'Y')));

  fits.sort((a, b) => a.totalCost - b.totalCost);
  return fits.filter(
    (fit, index) => fits.findIndex((other) => haveSameLabels(fit, other)) === index,
  );
}

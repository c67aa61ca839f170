import {
  computeCosts,
  computePriorCost,
  createModel,
  refineColours,
  refineGains,
} from './colourModel';
import type { ColourModel, Observations } from './colourModel';
import { assignByCount, sumCosts } from './countAssignment';
import type { CostMatrix, Labels } from './countAssignment';
import { classifyByHsv } from './hsvRule';
import { findMinimum } from './statistics';
import type { ScanInput } from './types';
import { COLOURS } from '../cube/types';

/** Labels, and the colour model that explains the samples best under them. */
export interface Fit {
  readonly labels: Labels;
  readonly model: ColourModel;
  readonly costs: CostMatrix;
  /** The negative log-posterior. Lower is better. */
  readonly totalCost: number;
}

const MAX_ITERATION_COUNT = 6;
const INITIAL_GAIN_STEP_COUNT = 3;
const STEPS_PER_ITERATION = 2;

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

/** The best of several starts, with no colour on more than size² samples. */
export function fitByCount(input: ScanInput, observations: Observations): Fit {
  const assignLabels = (costs: CostMatrix) => assignByCount(costs, observations.faceLength);
  const fitFrom = (labels: Labels, start: ColourModel) => {
    let model = start;
    for (let step = 0; step < INITIAL_GAIN_STEP_COUNT; step++)
      model = refineGains(observations, model, labels);
    return refineFit(observations, { labels, model }, assignLabels);
  };
  const ruleLabels = classifyByHsv(input).map((colour) => COLOURS.indexOf(colour));
  const fits = [
    fitFrom(ruleLabels, createModel(observations)),
    ...[0, -0.6].map((exposure) => {
      const model = createModel(observations, [exposure, exposure, exposure]);
      return fitFrom(assignLabels(computeCosts(observations, model)), model);
    }),
  ];
  return findMinimum(fits, ({ totalCost }) => totalCost);
}

import { addMatrices, createCovariance, mapElements, scaleMatrix } from './matrix';
import type { Matrix } from './matrix';
import type { Rgb } from './types';
import type { Vector } from '../cube/types';

/** Red, green and blue as `log(level + BLACK_OFFSET)`, where exposure is close to a shift. */
export type LogRgb = Vector;

/** The standard deviations of four ways in which a colour varies. */
export interface Spread {
  /** Relative, in all channels together. */
  readonly brightness: number;
  /** Relative, in each channel apart. */
  readonly tint: number;
  /** In levels of 255, added to all channels together: reflections and low saturation. */
  readonly haze: number;
  /** In levels of 255, added to each channel apart. */
  readonly noise: number;
}

/** Keeps the logarithm finite at black. */
const BLACK_OFFSET = 40;

/** From this level a channel only gives a lower bound. */
export const CLIPPING_LEVEL = Math.log(250 + BLACK_OFFSET);

export function convertToLogRgb(rgb: Rgb): LogRgb {
  return mapElements(rgb, (level) => Math.log(level + BLACK_OFFSET));
}

/** The share of a gain that reaches each channel: a black channel stays black at any exposure. */
export function computeGainResponse(colour: LogRgb): Vector {
  return mapElements(colour, (value) => Math.max(0, 1 - BLACK_OFFSET * Math.exp(-value)));
}

/** The covariance in log RGB of `spread` around `colour`. */
export function computeCovariance(colour: LogRgb, spread: Spread): Matrix {
  const levelResponse = mapElements(colour, (value) => Math.exp(-value));
  return addMatrices(
    scaleMatrix(createCovariance(spread.brightness, spread.tint), computeGainResponse(colour)),
    scaleMatrix(createCovariance(spread.haze, spread.noise), levelResponse),
  );
}

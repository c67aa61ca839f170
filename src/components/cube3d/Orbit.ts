import { MathUtils } from 'three';
import type { Quaternion } from 'three';

import { clampZoom } from './camera';
import { easeOut } from './easing';
import { DEFAULT_ORIENTATION } from './orientation';
import type { Tween } from './useTween';

const TRANSITION_MS = 320;

/** The orientation and zoom of the view. */
export class Orbit {
  orientation = DEFAULT_ORIENTATION;
  zoom = 1;

  constructor(
    private readonly tween: Tween,
    private readonly onChange: () => void,
  ) {}

  setOrientation(orientation: Quaternion): void {
    this.tween.stop();
    this.orientation = orientation;
    this.onChange();
  }

  scaleZoom(factor: number): void {
    this.zoom = clampZoom(this.zoom * factor);
    this.onChange();
  }

  /** Without `endZoom` the zoom is left to a pinch that may be in progress. */
  animateTo(endOrientation: Quaternion, endZoom?: number): void {
    const { orientation, zoom } = this;
    this.tween.start({
      durationMs: TRANSITION_MS,
      onProgress: (progress) => {
        const fraction = easeOut(progress);
        this.orientation = orientation.clone().slerp(endOrientation, fraction);
        if (endZoom !== undefined) this.zoom = MathUtils.lerp(zoom, endZoom, fraction);
        this.onChange();
      },
    });
  }
}

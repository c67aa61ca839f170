import { CubeController } from '../../src/components/cube3d/CubeController';
import { createStickers } from '../../src/components/stickers';
import { createSolvedState } from '../../src/cube/state';

export const STICKERS = createStickers(createSolvedState(3));

/** A tween that the test advances. */
function createManualTween() {
  const tween = {
    run: null,
    start(run) {
      tween.run = run;
      run.onProgress(0);
    },
    stop() {
      tween.run = null;
    },
    finish() {
      const { run } = tween;
      tween.run = null;
      run?.onProgress(1);
      run?.onEnd?.();
    },
  };
  return tween;
}

/** A controller of a solved 3x3, and the tween of its turns. */
export function createCubeController(props = {}) {
  const tween = createManualTween();
  const controller = new CubeController(
    { stickers: STICKERS, ...props },
    tween,
    createManualTween(),
  );
  controller.setViewport({ width: 390, height: 390 });
  return { controller, tween };
}

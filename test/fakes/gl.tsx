/*
 * Replaces the GPU only. fiber, the scene and the gestures are the real ones, and
 * test/support/cubeView.ts reads what `renderLog` received. A `CubeView` creates its GL view after
 * its first layout event, so tests that send none do not pay for it.
 */
import type { Camera, Scene } from 'three';

const mockRenderLog = { frameCount: 0, scene: null as Scene | null, camera: null as Camera | null };

export const renderLog = mockRenderLog;

jest.mock('expo-gl', () => ({
  GLView({ onContextCreate }) {
    require('react').useEffect(() => onContextCreate({ endFrameEXP() {} }), [onContextCreate]);
    return null;
  },
}));

jest.mock('three', () => {
  // fiber creates a THREE.Clock for each canvas, and three logs its deprecation each time.
  jest.requireActual('three').setConsoleFunction((level, message, ...details) => {
    if (!message.includes('Clock')) console[level](message, ...details);
  });
  return {
    ...jest.requireActual('three'),
    WebGLRenderer: class {
      setPixelRatio() {}
      setSize() {}
      dispose() {}
      getContext() {
        return { endFrameEXP() {} };
      }
      render(scene, camera) {
        scene.updateMatrixWorld();
        camera.updateMatrixWorld();
        Object.assign(mockRenderLog, { frameCount: mockRenderLog.frameCount + 1, scene, camera });
      }
    },
  };
});

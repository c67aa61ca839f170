import { useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { createStore } from 'zustand';

import { createSolvedState, getFaceValues } from '../../src/cube/state';
import type { Colour, CubeState, Face } from '../../src/cube/types';
import type {
  CameraPermission,
  CameraPreviewProps,
  CameraService,
  ReadPixels,
} from '../../src/platform/camera/types';
import { PATCH_WIDTH } from '../../src/recognition/sampling';
import type { Rgb } from '../../src/recognition/types';

export const DAYLIGHT_COLOURS: Readonly<Record<Colour, Rgb>> = {
  W: [214, 220, 228],
  Y: [216, 204, 40],
  R: [186, 30, 42],
  O: [238, 98, 34],
  B: [16, 78, 178],
  G: [22, 160, 82],
};

/** What the fake camera sees and does. A test may change it at any time. */
export interface FakeScene {
  permission: CameraPermission;
  /** The answer to the system prompt. */
  promptAnswer: CameraPermission;
  startOutcome: 'ready' | 'pending' | 'missing' | 'failed';
  /** `null` is a solved cube of the size being scanned. */
  state: CubeState | null;
  /** `null` is the face that the app asks for. */
  shownFace: Face | null;
  colours: Readonly<Record<Colour, Rgb>>;
  isRotationUncertain: boolean;
}

/** A still's URI is the colour letters of the face, which `readPixels` turns into fixed values. */
export function createFakeCamera(overrides: Partial<FakeScene> = {}) {
  const scene: FakeScene = {
    permission: 'granted',
    promptAnswer: 'granted',
    startOutcome: 'ready',
    state: null,
    shownFace: null,
    colours: DAYLIGHT_COLOURS,
    isRotationUncertain: false,
    ...overrides,
  };
  const releaseStill = jest.fn();
  const takePicture = jest.fn(async ({ face, size }: CameraPreviewProps) => ({
    uri: getFaceValues(scene.state ?? createSolvedState(size), scene.shownFace ?? face).join(''),
    width: 480,
    height: 640,
    rotation: 0 as const,
    isRotationUncertain: scene.isRotationUncertain,
    release: releaseStill,
  }));

  function Preview({ ref, ...props }: CameraPreviewProps) {
    const initialProps = useRef(props);
    useImperativeHandle(ref, () => ({ takePicture: () => takePicture(props) }));
    useEffect(() => {
      const { startOutcome } = scene;
      if (startOutcome === 'ready') initialProps.current.onReady();
      else if (startOutcome !== 'pending') initialProps.current.onError(startOutcome);
    }, []);
    return <View testID={props.isTorchOn ? 'camera with torch' : 'camera'} />;
  }

  const camera: CameraService = {
    Preview,
    availability: createStore(() => ({ isAvailable: true })),
    getPermission: async () => scene.permission,
    requestPermission: jest.fn(async () => {
      if (scene.permission === 'undetermined') scene.permission = scene.promptAnswer;
      return scene.permission;
    }),
    openSettings: jest.fn(async () => undefined),
  };
  const readPixels = jest.fn<ReturnType<ReadPixels>, Parameters<ReadPixels>>(async (uri, points) =>
    points.map((_, index) =>
      new Array(PATCH_WIDTH ** 2).fill(scene.colours[String(uri)[index] as Colour]),
    ),
  );
  return { camera, readPixels, scene, takePicture, releaseStill };
}

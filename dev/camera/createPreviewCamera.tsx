import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand';

import { drawScene } from './scene';
import type {
  CameraPermission,
  CameraPreviewProps,
  ReadPixels,
} from '../../src/platform/camera/types';
import type { Services } from '../../src/platform/services';
import { getPatchBounds } from '../../src/recognition/grid';
import { createPatch, PATCH_WIDTH } from '../../src/recognition/sampling';

const START_DELAY_MS = 400;
const PIXEL_RATIO = 2;

function getContext(canvas: HTMLCanvasElement): CanvasRenderingContext2D {
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) throw new Error('The canvas has no 2d context');
  return context;
}

const readPixels: ReadPixels = async (uri, points) => {
  const image = new Image();
  image.src = String(uri);
  await image.decode();
  const context = getContext(document.createElement('canvas'));
  return points.map(getPatchBounds).map(({ left, top, width }) => {
    context.drawImage(image, left, top, width, width, 0, 0, PATCH_WIDTH, PATCH_WIDTH);
    return createPatch(context.getImageData(0, 0, PATCH_WIDTH, PATCH_WIDTH).data);
  });
};

/**
 * A camera that shows whichever face the app asks for. The page's query configures it:
 *
 * - `cube`: `solved`, or the facelets to show. The default is a scrambled sample.
 * - `camera`: `undetermined`, `denied` (until "Open settings"), `missing`, `starting`,
 *   `startFailure` (once), `captureFailure` (once), `dark` (until the torch is on), `glare`,
 *   `repeat` (always the front face), `tilted`, `rotated` (the top face) or `renderFailure`
 *   (throws, which shows the error screen).
 */
export function createPreviewCamera(): Pick<Services, 'camera' | 'readPixels'> {
  const query = new URLSearchParams(window.location.search);
  let condition = query.get('camera');

  /** True once, if the query names this condition. */
  function consumeCondition(name: string): boolean {
    if (condition !== name) return false;
    condition = null;
    return true;
  }

  function Preview({ ref, face, size, isTorchOn, onReady, onError }: CameraPreviewProps) {
    if (condition === 'renderFailure') throw new Error('The query has camera=renderFailure');
    const canvas = useRef<HTMLCanvasElement>(null);
    const callbacks = useRef({ onReady, onError });
    const [{ width, height }, setLayout] = useState({ width: 1, height: 1 });

    useEffect(() => {
      const timer = setTimeout(() => {
        if (condition === 'missing') callbacks.current.onError('missing');
        else if (consumeCondition('startFailure')) callbacks.current.onError('failed');
        else if (condition !== 'starting') callbacks.current.onReady();
      }, START_DELAY_MS);
      return () => clearTimeout(timer);
    }, []);

    useEffect(() => {
      if (canvas.current === null) return;
      drawScene(getContext(canvas.current), {
        size,
        face: condition === 'repeat' ? 'F' : face,
        cube: query.get('cube'),
        isDark: condition === 'dark' && !isTorchOn,
        hasGlare: condition === 'glare',
        quarterTurnCount: condition === 'rotated' && face === 'U' ? 1 : 0,
      });
    }, [face, size, isTorchOn, width, height]);

    useImperativeHandle(ref, () => ({
      async takePicture() {
        if (canvas.current === null || consumeCondition('captureFailure')) {
          throw new Error('The stand-in camera failed to capture');
        }
        return {
          uri: canvas.current.toDataURL('image/jpeg'),
          width: canvas.current.width,
          height: canvas.current.height,
          rotation: 0,
          isRotationUncertain: condition === 'tilted',
          release: () => undefined,
        };
      },
    }));

    return (
      <View
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      >
        <canvas
          ref={canvas}
          width={width * PIXEL_RATIO}
          height={height * PIXEL_RATIO}
          style={{ width, height }}
        />
      </View>
    );
  }

  const getPermission = async (): Promise<CameraPermission> =>
    condition === 'undetermined' || condition === 'denied' ? condition : 'granted';

  return {
    readPixels,
    camera: {
      Preview,
      availability: createStore(() => ({ isAvailable: true })),
      getPermission,
      requestPermission: getPermission,
      async openSettings() {
        consumeCondition('denied');
        // AppState reports this event as the return to the foreground.
        document.dispatchEvent(new Event('visibilitychange'));
      },
    },
  };
}

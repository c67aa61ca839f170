import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createCubeGesture } from './createCubeGesture';
import type { CubeController } from './CubeController';
import { Canvas, useFrame, useThree } from './fiber';
import { CubeScene } from './scene/CubeScene';
import type { StickerStyle } from './scene/stickerMesh';
import { useSettingsStore } from '../../stores/context';

/** expo-gl resizes or restores its buffers some frames after React Native reports the cause. */
const SURFACE_CHANGE_FRAME_COUNT = 4;

type Props = { controller: CubeController; onFirstFrame: () => void };

type SceneProps = Props & { scene: CubeScene; stickerStyle: StickerStyle };

function SceneContent({ controller, onFirstFrame, scene, stickerStyle }: SceneProps) {
  const invalidate = useThree((state) => state.invalidate);
  const canvasSize = useThree((state) => state.size);
  const hasDrawn = useRef(false);

  useEffect(() => controller.subscribe(() => invalidate()), [controller, invalidate]);
  useEffect(() => invalidate(), [invalidate, stickerStyle]);
  useEffect(() => {
    const redraw = () => invalidate(SURFACE_CHANGE_FRAME_COUNT);
    redraw();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') redraw();
    });
    return () => subscription.remove();
  }, [invalidate, canvasSize.width, canvasSize.height]);
  useEffect(() => () => scene.dispose(), [scene]);
  useFrame(() => {
    scene.applyFrame(controller.getFrame(), stickerStyle);
    if (!hasDrawn.current) onFirstFrame();
    hasDrawn.current = true;
  });

  // eslint-disable-next-line react/no-unknown-property -- `primitive` is an element of fiber.
  return <primitive object={scene.root} />;
}

/** The GL view and its gestures. It draws a frame only when `controller` reports a change. */
export const CubeCanvas = memo(function CubeCanvas(props: Props) {
  const { controller } = props;
  const palette = useSettingsStore(({ settings }) => settings.palette);
  const areLettersShown = useSettingsStore(({ settings }) => settings.areLettersShown);
  const stickerStyle = useMemo(() => ({ palette, areLettersShown }), [palette, areLettersShown]);
  const gesture = useMemo(() => createCubeGesture(controller), [controller]);
  const [scene] = useState(() => new CubeScene());

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {/* fiber's own responder would compete with the gestures for each touch. */}
        <View style={styles.canvas}>
          <Canvas testID="cube-canvas" frameloop="demand" camera={scene.camera} flat>
            <SceneContent {...props} scene={scene} stickerStyle={stickerStyle} />
          </Canvas>
        </View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  canvas: { flex: 1, pointerEvents: 'none' },
});

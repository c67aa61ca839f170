import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';

import { CubeCanvas } from './CubeCanvas';
import { CubeController } from './CubeController';
import { THUMBNAIL_ZOOM } from './thumbnailShapes';
import type { CubeViewProps } from './types';
import { useTween } from './useTween';
import { CubeGlow } from '../CubeGlow';
import { CubeThumbnail } from '../CubeThumbnail';

/**
 * The interactive 3D cube. It fills the box that `style` gives it. Only the focused screen has a
 * GL view; a flat drawing stands in while the screen is covered and until the first frame.
 */
export function CubeView({ ref, label, style, ...controllerProps }: CubeViewProps) {
  const isFocused = useIsFocused();
  const turnTween = useTween();
  const orbitTween = useTween();
  const [controller] = useState(() => new CubeController(controllerProps, turnTween, orbitTween));
  const [shorterSide, setShorterSide] = useState(0);
  const [isDrawn, setIsDrawn] = useState(false);
  const handleFirstFrame = useCallback(() => setIsDrawn(true), []);
  const hasCanvas = isFocused && shorterSide > 0;
  if (isDrawn && !hasCanvas) setIsDrawn(false);

  useImperativeHandle(ref, () => controller, [controller]);
  useLayoutEffect(() => controller.setProps(controllerProps));
  useEffect(() => () => turnTween.stop(), [turnTween]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    setShorterSide(Math.min(width, height));
    if (width > 0 && height > 0) controller.setViewport({ width, height });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID="cube-view"
      onLayout={handleLayout}
      style={style}
    >
      <CubeGlow />
      {!isDrawn && shorterSide > 0 && (
        <View style={[StyleSheet.absoluteFill, styles.thumbnail]}>
          <CubeThumbnail stickers={controllerProps.stickers} width={shorterSide / THUMBNAIL_ZOOM} />
        </View>
      )}
      {hasCanvas && <CubeCanvas controller={controller} onFirstFrame={handleFirstFrame} />}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center' },
});

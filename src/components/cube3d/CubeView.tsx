import { useIsFocused } from '@react-navigation/native';
import { useEffect, useImperativeHandle, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';

import { CubeCanvas } from './CubeCanvas';
import { CubeController } from './CubeController';
import type { CubeViewProps } from './types';
import { useTween } from './useTween';
import { CubeGlow } from '../CubeGlow';

/** The interactive 3D cube. It fills the box that `style` gives it. */
export function CubeView({ ref, label, style, ...controllerProps }: CubeViewProps) {
  const isFocused = useIsFocused();
  const turnTween = useTween();
  const orbitTween = useTween();
  const [controller] = useState(() => new CubeController(controllerProps, turnTween, orbitTween));
  const [hasArea, setHasArea] = useState(false);

  useImperativeHandle(ref, () => controller, [controller]);
  useLayoutEffect(() => controller.setProps(controllerProps));
  useEffect(() => () => turnTween.stop(), [turnTween]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    setHasArea(width > 0 && height > 0);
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
      {isFocused && hasArea && <CubeCanvas controller={controller} />}
    </View>
  );
}

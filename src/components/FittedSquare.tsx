import { useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

type Props = {
  /** Below this width, nothing is drawn. */
  minWidth?: number;
  renderContent: (width: number) => ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** Takes the free space of its parent, and centres the largest square that fits in it. */
export function FittedSquare({ minWidth = 1, renderContent, style }: Props) {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID="fitted-square"
      style={[styles.container, style]}
      onLayout={({ nativeEvent: { layout } }) => setWidth(Math.min(layout.width, layout.height))}
    >
      <View style={styles.content}>{width >= minWidth && renderContent(width)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});

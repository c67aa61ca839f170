import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import { opacities } from '../theme';

type Props = Omit<PressableProps, 'style'> & {
  /** The accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** A labelled `Pressable` with the app's pressed and disabled appearance. */
export function Touchable({ label, role = 'button', disabled, style, ...rest }: Props) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});

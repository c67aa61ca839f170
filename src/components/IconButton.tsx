import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { Touchable } from './Touchable';
import { colours, radii, sizes } from '../theme';
import type { ThemeColour } from '../theme';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  colour?: ThemeColour;
  isFilled?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({ icon: Icon, colour = 'text', isFilled, style, ...rest }: Props) {
  return (
    <Touchable style={[styles.button, isFilled && styles.filled, style]} {...rest}>
      <Icon size={sizes.icon} color={colours[colour]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colours.fill },
});

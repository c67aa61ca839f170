import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useIsCompact } from './useIsCompact';
import { useIsTablet } from './useIsTablet';
import { colours, radii, sizes, spacing } from '../theme';
import type { ThemeColour } from '../theme';

const VARIANTS = {
  primary: { backgroundColor: colours.accent, textColour: 'onAccent' },
  secondary: { backgroundColor: colours.fill, textColour: 'text' },
  destructive: { backgroundColor: colours.errorFill, textColour: 'text' },
  text: { backgroundColor: 'transparent', textColour: 'textSecondary' },
  link: { backgroundColor: 'transparent', textColour: 'accentBright' },
} satisfies Record<string, { backgroundColor: string; textColour: ThemeColour }>;

export type ButtonVariant = keyof typeof VARIANTS;

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isIconTrailing?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  isIconTrailing,
  disabled,
  style,
}: Props) {
  const isCompact = useIsCompact();
  const isTablet = useIsTablet();
  const { backgroundColor, textColour } = VARIANTS[variant];
  const isFilled = backgroundColor !== 'transparent';
  const filledHeight = isTablet ? sizes.tabletButton : sizes.button;
  const minHeight = isFilled && !isCompact ? filledHeight : sizes.touchTarget;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      style={[
        styles.button,
        isFilled && (isCompact ? styles.compactFilled : styles.filled),
        isIconTrailing && styles.reversed,
        { backgroundColor, minHeight },
        style,
      ]}
    >
      {Icon && <Icon size={sizes.smallIcon} color={colours[textColour]} />}
      <AppText
        variant="strong"
        colour={textColour}
        isCentred
        style={[styles.label, (isCompact || !isFilled) && styles.smallLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  filled: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  compactFilled: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 14 },
});

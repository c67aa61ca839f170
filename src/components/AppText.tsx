import { StyleSheet, Text } from 'react-native';
import type { TextProps } from 'react-native';

import { useIsTablet } from './useIsTablet';
import { colours, typography } from '../theme';
import type { TextVariant, ThemeColour } from '../theme';

type Props = TextProps & {
  variant?: TextVariant;
  colour?: ThemeColour;
  isCentred?: boolean;
};

/** Variants that are already large grow less, so that the cube keeps its space. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  brand: 1.3,
  display: 1.3,
  title: 1.3,
  counter: 1.3,
};
const DEFAULT_MAX_FONT_SCALE = 1.6;
const TABLET_FONT_SCALE = 1.2;

export function AppText({ variant = 'body', colour = 'text', isCentred, style, ...rest }: Props) {
  const isTablet = useIsTablet();
  const fontSize = StyleSheet.flatten(style)?.fontSize ?? typography[variant].fontSize;
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colours[colour] },
        isCentred && styles.centred,
        style,
        isTablet && { fontSize: fontSize * TABLET_FONT_SCALE },
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});

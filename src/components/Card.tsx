import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

import { colours, radii, spacing } from '../theme';

const TONES = {
  neutral: { backgroundColor: colours.card, borderColor: colours.border },
  success: { backgroundColor: colours.accentSurface, borderColor: colours.accent },
  warning: { backgroundColor: colours.highlightSurface, borderColor: colours.highlight },
  error: { backgroundColor: colours.errorSurface, borderColor: colours.error },
};

export type CardTone = keyof typeof TONES;

type Props = ViewProps & { tone?: CardTone };

export function Card({ tone = 'neutral', style, ...rest }: Props) {
  return <View style={[styles.card, TONES[tone], style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: radii.card, padding: spacing.lg },
});

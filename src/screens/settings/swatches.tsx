import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOURS } from '../../cube/types';
import { BLACK_SHADE } from '../../stores/palette';
import type { Palette } from '../../stores/types';
import { colours, spacing } from '../../theme';

type Props = { shade: string; width: number; children?: ReactNode };

/** Unlike `ColourSwatch`, it draws any shade and not only the current palette's. */
export function ShadeSwatch({ shade, width, children }: Props) {
  const shape = { width, height: width, borderRadius: width / 4, backgroundColor: shade };
  return (
    <View style={[styles.swatch, shape, shade === BLACK_SHADE && styles.rim]}>{children}</View>
  );
}

export function PaletteStrip({ palette }: { palette: Palette }) {
  return (
    <View style={styles.strip}>
      {COLOURS.map((colour) => (
        <ShadeSwatch key={colour} shade={palette[colour]} width={14} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: { alignItems: 'center', justifyContent: 'center' },
  rim: { borderWidth: 1, borderColor: colours.textSecondary },
  strip: { flexDirection: 'row', gap: spacing.xs },
});

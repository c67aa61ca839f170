import { StyleSheet, Text, View } from 'react-native';

import { getStickerAppearance } from './stickerAppearance';
import type { Sticker } from './stickers';
import { useSettingsStore } from '../stores/context';
import { colours } from '../theme';

type Props = Sticker & { width: number };

/** A letter is illegible on a narrower sticker. */
const MIN_LETTER_WIDTH = 12;

/** One sticker, drawn as a rounded square of `width` points. */
export function FlatSticker({ width, ...sticker }: Props) {
  const palette = useSettingsStore(({ settings }) => settings.palette);
  const areLettersShown = useSettingsStore(({ settings }) => settings.areLettersShown);
  const { fill, ink, rim, letter } = getStickerAppearance(sticker, palette);
  const lineWidth = Math.min(3, Math.max(1, width / 16));

  const createOutlineStyle = (inset: number, borderColor: string, borderWidth = lineWidth) => ({
    position: 'absolute' as const,
    inset,
    borderColor,
    borderWidth,
    borderRadius: Math.max(1, width * 0.2 - inset),
  });

  return (
    <View
      aria-hidden
      style={[
        styles.sticker,
        { width, height: width, borderRadius: width * 0.2, backgroundColor: fill },
      ]}
    >
      {rim !== null && <View style={createOutlineStyle(0, rim, 1)} />}
      {sticker.isHighlighted && (
        <>
          {/* The dark line separates the white outline from a light fill. */}
          <View style={createOutlineStyle(0, colours.cubeBody, 1.5 * lineWidth)} />
          <View style={createOutlineStyle(-lineWidth, colours.text, 1.5 * lineWidth)} />
        </>
      )}
      {sticker.isUncertain && (
        <View style={[createOutlineStyle(width * 0.13, ink), styles.dashed]} />
      )}
      {areLettersShown && letter !== null && width >= MIN_LETTER_WIDTH && (
        <Text
          allowFontScaling={false}
          style={[styles.letter, { color: ink, fontSize: Math.max(9, width * 0.45) }]}
        >
          {letter}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sticker: { alignItems: 'center', justifyContent: 'center' },
  dashed: { borderStyle: 'dashed' },
  letter: { fontWeight: '800', includeFontPadding: false },
});

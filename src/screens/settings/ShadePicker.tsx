import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ShadeSwatch } from './swatches';
import { AppText } from '../../components/AppText';
import { getStickerAppearance } from '../../components/stickerAppearance';
import { Touchable } from '../../components/Touchable';
import type { Colour } from '../../cube/types';
import { BLACK_SHADE, SHADES } from '../../stores/palette';
import type { Palette } from '../../stores/types';
import { sizes, spacing } from '../../theme';

type Props = { colour: Colour; palette: Palette; onChange: (palette: Palette) => void };

export function ShadePicker({ colour, palette, onChange }: Props) {
  const { t } = useTranslation();
  const colourName = t(`colours.${colour}`);
  const title =
    colour === 'W'
      ? t('settings.scheme.whiteOrBlack')
      : colourName[0].toUpperCase() + colourName.slice(1);
  const { ink } = getStickerAppearance({ colour }, palette);

  function getShadeLabel(shade: string, index: number): string {
    if (shade === BLACK_SHADE) return t('colours.black');
    return t('settings.scheme.shadeLabel', { colour: colourName, number: index + 1 });
  }

  return (
    <View style={styles.row}>
      <AppText style={styles.title}>{title}</AppText>
      <View role="radiogroup" aria-label={title} style={styles.shades}>
        {SHADES[colour].map((shade, index) => (
          <Touchable
            key={shade}
            role="radio"
            label={getShadeLabel(shade, index)}
            aria-checked={shade === palette[colour]}
            onPress={() => onChange({ ...palette, [colour]: shade })}
            style={styles.option}
          >
            <ShadeSwatch shade={shade} width={34}>
              {shade === palette[colour] && <Check size={sizes.icon} color={ink} strokeWidth={3} />}
            </ShadeSwatch>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: spacing.xs,
  },
  title: { flexGrow: 1, flexBasis: 90, paddingVertical: spacing.xs, paddingRight: spacing.md },
  shades: { flexDirection: 'row', marginHorizontal: -5 },
  option: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

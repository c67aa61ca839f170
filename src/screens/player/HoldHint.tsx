import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ColourSwatch } from '../../components/ColourSwatch';
import { FaceGrid } from '../../components/FaceGrid';
import { createStickers } from '../../components/stickers';
import { useColourName } from '../../components/useColourName';
import { useIsCompact } from '../../components/useIsCompact';
import { getFaceletIndex } from '../../cube/geometry';
import { getFaceValues } from '../../cube/state';
import type { CubeState } from '../../cube/types';
import { spacing } from '../../theme';

const HELD_FACES = ['F', 'U'] as const;

type ItemProps = { state: CubeState; face: (typeof HELD_FACES)[number] };

/** A 3x3 is held by its centres. */
function CentreHint({ state, face }: ItemProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const getColourName = useColourName();
  const colour = state.facelets[getFaceletIndex(state.size, face, 1, 1)];
  const text = t(`player.holdCentre.${face}`, { colour: getColourName(colour) });
  return (
    <View style={styles.item}>
      <ColourSwatch colour={colour} />
      <AppText variant="label" style={[styles.text, isCompact && styles.compactText]}>
        {text[0].toUpperCase() + text.slice(1)}
      </AppText>
    </View>
  );
}

/** A 2x2 or 4x4 has no fixed centres, so it is held by a picture of the face. */
function FaceHint({ state, face }: ItemProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const getColourName = useColourName();
  const text = t(`player.holdFace.${face}`);
  const colourNames = getFaceValues(state, face).map(getColourName).join(', ');
  return (
    <View accessible role="img" aria-label={`${text}: ${colourNames}`} style={styles.item}>
      <FaceGrid stickers={getFaceValues(createStickers(state), face)} width={isCompact ? 30 : 40} />
      <AppText variant="label" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

/** How to hold the physical cube so that it matches the screen. */
export function HoldHint({ state }: { state: CubeState }) {
  const isCompact = useIsCompact();
  const Hint = state.size === 3 ? CentreHint : FaceHint;
  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      {HELD_FACES.map((face) => (
        <Hint key={face} state={state} face={face} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignSelf: 'center',
    maxWidth: '100%',
    gap: spacing.lg,
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
  },
  compactCard: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 6 },
  text: { flexShrink: 1 },
  compactText: { fontSize: 11 },
});

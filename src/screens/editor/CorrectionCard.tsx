import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColourLabel } from './ColourLabel';
import { NoticeCard } from './NoticeCard';
import type { NoticeAction } from './NoticeCard';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FaceGrid } from '../../components/FaceGrid';
import { createStickers } from '../../components/stickers';
import { Touchable } from '../../components/Touchable';
import { useColourName } from '../../components/useColourName';
import { getFaceletLocations } from '../../cube/geometry';
import type { Correction } from '../../cube/repair/types';
import { getFaceValues } from '../../cube/state';
import type { PartialCubeState } from '../../cube/types';
import { colours, radii, sizes, spacing } from '../../theme';

type Props = {
  title: string;
  state: PartialCubeState;
  corrections: readonly Correction[];
  selectedIndex: number;
  onSelect: (correctionIndex: number) => void;
  onApply: (correction: Correction) => void;
  /** For a cube that may really be as entered. */
  rejectAction?: NoticeAction;
  onDismiss: () => void;
};

const PREVIEW_WIDTH = 42;

/** The corrected colour and position of each sticker, or each face before and after. */
function Preview({ state, correction }: { state: PartialCubeState; correction: Correction }) {
  const { t } = useTranslation();
  const getColourName = useColourName();

  if (correction.kind === 'wrongSticker' || correction.kind === 'exchangedStickers') {
    return correction.faceletIndices.map((index) => {
      const { face, row, column } = getFaceletLocations(state.size)[index];
      const colour = correction.state.facelets[index];
      const text = t('editor.correction.sticker', {
        face: t(`faces.${face}`),
        row: row + 1,
        column: column + 1,
        colour: getColourName(colour),
      });
      return <ColourLabel key={index} colour={colour} text={text} />;
    });
  }
  const faces = correction.kind === 'rotatedFace' ? [correction.face] : correction.faces;
  const [before, after] = [state, correction.state].map(createStickers);
  return (
    <View aria-hidden style={styles.faces}>
      {faces.map((face) => (
        <View key={face} style={styles.faceChange}>
          <FaceGrid stickers={getFaceValues(before, face)} width={PREVIEW_WIDTH} />
          <ArrowRight size={sizes.smallIcon} color={colours.textSecondary} />
          <FaceGrid stickers={getFaceValues(after, face)} width={PREVIEW_WIDTH} />
        </View>
      ))}
    </View>
  );
}

function useCorrectionText(correction: Correction) {
  const { t } = useTranslation();
  const getColourName = useColourName();
  const values = {
    colour: correction.kind === 'wrongSticker' && getColourName(correction.colour),
    face: correction.kind === 'rotatedFace' && t(`faces.${correction.face}`),
    faces:
      correction.kind === 'exchangedFaces' &&
      correction.faces.map((face) => t(`faces.${face}`)).join(', '),
  };
  return {
    suggestion: t(`editor.correction.${correction.kind}.suggestion`, values),
    actionLabel: t(`editor.correction.${correction.kind}.action`, values),
  };
}

/** A validation error with its likeliest corrections. Only a press of the action applies one. */
export function CorrectionCard(props: Props) {
  const { title, state, corrections, selectedIndex, onSelect, onApply } = props;
  const { rejectAction, onDismiss } = props;
  const { t } = useTranslation();
  const correction = corrections[selectedIndex];
  const { suggestion, actionLabel } = useCorrectionText(correction);
  const count = corrections.length;
  const position = { number: selectedIndex + 1, total: count };

  return (
    <NoticeCard
      tone="error"
      title={title}
      message={count > 1 ? t('editor.correction.several', { count }) : suggestion}
      action={{ label: actionLabel, onPress: () => onApply(correction) }}
      accessory={
        count > 1 && (
          <Touchable
            label={t('editor.correction.next', position)}
            onPress={() => onSelect((selectedIndex + 1) % count)}
            style={styles.pager}
          >
            <View style={styles.pagerPill}>
              <AppText variant="label">{t('editor.correction.position', position)}</AppText>
              <ChevronRight size={sizes.smallIcon} color={colours.text} />
            </View>
          </Touchable>
        )
      }
      onDismiss={onDismiss}
    >
      <Preview state={state} correction={correction} />
      {rejectAction && <Button variant="text" style={styles.reject} {...rejectAction} />}
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.xs },
  faceChange: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  reject: { alignSelf: 'flex-start' },
  pager: { justifyContent: 'center', minHeight: sizes.touchTarget, paddingRight: spacing.sm },
  pagerPill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 6,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colours.fillStrong,
  },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColourLabel } from './ColourLabel';
import { NoticeCard } from './NoticeCard';
import { AppText } from '../../components/AppText';
import { useColourName } from '../../components/useColourName';
import { getFaceletLocations } from '../../cube/geometry';
import type { HandFix } from '../../cube/repair/types';
import { spacing } from '../../theme';

type Props = {
  handFix: HandFix;
  /** False when any piece of its type would do as well. */
  isLocated: boolean;
  onContinue: () => void;
  onDismiss: () => void;
};

function getInstructionKey(handFix: HandFix) {
  if (handFix.kind !== 'twistCorner') return handFix.kind;
  return handFix.isClockwise ? 'twistClockwise' : 'twistAnticlockwise';
}

/** Names one change to make to the real cube by hand, and how its pieces look afterwards. */
export function HandFixCard({ handFix, isLocated, onContinue, onDismiss }: Props) {
  const { t } = useTranslation();
  const getColourName = useColourName();
  const { slots, state } = handFix;
  const [piece, otherPiece] = slots.map((slot) =>
    slot.map((index) => getColourName(state.facelets[index])).join('–'),
  );

  return (
    <NoticeCard
      tone="warning"
      title={t('editor.handFix.title')}
      message={t(`editor.handFix.${getInstructionKey(handFix)}`, { piece, otherPiece })}
      action={{ label: t('editor.handFix.continue'), onPress: onContinue }}
      onDismiss={onDismiss}
    >
      <AppText variant="overline" colour="textSecondary">
        {t('editor.handFix.afterwards')}
      </AppText>
      {slots.map((slot) => (
        <View key={slot[0]} style={styles.piece}>
          {slot.map((index) => (
            <ColourLabel
              key={index}
              colour={state.facelets[index]}
              text={t('editor.handFix.faceColour', {
                face: t(`faces.${getFaceletLocations(state.size)[index].face}`),
                colour: getColourName(state.facelets[index]),
              })}
            />
          ))}
        </View>
      ))}
      <AppText variant="label" colour="textOnTint" style={styles.cause}>
        {t(isLocated ? 'editor.handFix.cause' : 'editor.handFix.unlocatedCause')}
      </AppText>
    </NoticeCard>
  );
}

const styles = StyleSheet.create({
  cause: { fontWeight: '400' },
  piece: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});

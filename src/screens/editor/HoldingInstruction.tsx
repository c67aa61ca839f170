import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ColourLabel } from './ColourLabel';
import { findHoldingColours } from './holding';
import { AppText } from '../../components/AppText';
import { useColourName } from '../../components/useColourName';
import { getFaceValues, isComplete } from '../../cube/state';
import type { Face, PartialCubeState } from '../../cube/types';

type Props = {
  state: PartialCubeState;
  face: Face;
  /** Omits the second line of text. */
  isBrief?: boolean;
};

const HOLDING_POSITIONS = ['facing', 'top'] as const;

/** How to hold the real cube to read `face`: by centres where they are known, and by movement. */
export function HoldingInstruction({ state, face, isBrief }: Props) {
  const { t } = useTranslation();
  const getColourName = useColourName();
  const holdingColours = findHoldingColours(state, face);
  const isFrontChosen = face === 'F' && !getFaceValues(state, face).includes(null);
  const movement = t(
    isFrontChosen ? 'editor.holding.matchFront' : `editor.holding.movement.${face}`,
  );
  const hint = t(isComplete(state) ? 'editor.hint.check' : 'editor.hint.paint');
  const detail = face === 'F' ? hint : holdingColours && movement;
  return (
    <>
      {holdingColours ? (
        <View style={styles.colours}>
          {HOLDING_POSITIONS.map((position) => (
            <ColourLabel
              key={position}
              colour={holdingColours[position]}
              text={t(`editor.holding.${position}`, {
                colour: getColourName(holdingColours[position]),
              })}
            />
          ))}
        </View>
      ) : (
        <AppText variant="label">{movement}</AppText>
      )}
      {!isBrief && detail && (
        <AppText variant="label" colour="textSecondary" style={styles.detail}>
          {detail}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  colours: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  detail: { fontWeight: '400' },
});

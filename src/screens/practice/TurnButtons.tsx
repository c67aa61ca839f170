import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MoveChip } from '../../components/MoveChip';
import { getMoveSentence } from '../../components/moveSentence';
import { invertMove } from '../../cube/moves';
import { getMoveDefinition, listMoves } from '../../cube/notation';
import type { MoveKind } from '../../cube/notation';
import type { CubeSize, Move } from '../../cube/types';
import { sizes, spacing } from '../../theme';

type Props = { size: CubeSize; onTurn: (move: Move) => void };

/** Rotations are here for people who cannot swipe to see the other sides either. */
const MOVE_KINDS: readonly MoveKind[] = ['outer', 'rotation', 'wide', 'slice'];
/** The partly visible column shows that the buttons scroll. */
const VISIBLE_COLUMN_COUNT = 6.5;
const GAP = spacing.xs;

/** One column per layer: its clockwise turn above its anticlockwise turn. */
export function TurnButtons({ size, onTurn }: Props) {
  const { t } = useTranslation();
  const rowWidth = Math.min(useWindowDimensions().width, sizes.maxContentWidth) - spacing.screen;
  const width = rowWidth / VISIBLE_COLUMN_COUNT - GAP;
  const clockwiseMoves = listMoves(size, MOVE_KINDS).filter(
    ({ notation }) => getMoveDefinition(size, notation).faceTurns === 1,
  );

  return (
    <ScrollView horizontal style={styles.scroll} contentContainerStyle={styles.content}>
      {clockwiseMoves.map((clockwiseMove) => (
        <View key={clockwiseMove.notation} style={[styles.column, { minWidth: width }]}>
          {[clockwiseMove, invertMove(size, clockwiseMove)].map((move) => (
            <MoveChip
              key={move.notation}
              notation={move.notation}
              label={`${move.notation}: ${getMoveSentence(t, size, move)}`}
              onPress={() => onTurn(move)}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, flexShrink: 0 },
  content: { gap: GAP, paddingHorizontal: spacing.screen },
  column: { gap: GAP },
});

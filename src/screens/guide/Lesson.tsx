import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CubeView } from '../../components/cube3d/CubeView';
import type { CubeViewHandle } from '../../components/cube3d/types';
import { MoveChip } from '../../components/MoveChip';
import { getMoveSentence } from '../../components/moveSentence';
import { createStickers } from '../../components/stickers';
import { useHaptics } from '../../components/useHaptics';
import { useIsCompact } from '../../components/useIsCompact';
import { applyMove } from '../../cube/moves';
import { parseMove } from '../../cube/notation';
import { createSolvedState } from '../../cube/state';
import { FACES } from '../../cube/types';
import type { CubeSize, Move } from '../../cube/types';
import { useSettingsStore } from '../../stores/context';
import { spacing } from '../../theme';

type Props = {
  title: string;
  text: string;
  size: CubeSize;
  /** Appended to each face letter to form the example moves. */
  suffix: string;
};

/** One notation rule, with six moves that play on a solved cube. */
export function Lesson({ title, text, size, suffix }: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const playHaptic = useHaptics();
  const animSeconds = useSettingsStore(({ settings }) => settings.animSeconds);
  const cubeView = useRef<CubeViewHandle>(null);
  const [playedNotation, setPlayedNotation] = useState<string | null>(null);
  const moves = FACES.map((face) => parseMove(size, face + suffix));
  const playedMove = moves.find(({ notation }) => notation === playedNotation);
  const solvedStickers = createStickers(createSolvedState(size));

  function playMove(move: Move) {
    playHaptic('selection');
    cubeView.current?.skipTurns();
    cubeView.current?.resetOrientation();
    cubeView.current?.animateTurn({ from: solvedStickers, move, durationMs: animSeconds * 1000 });
    setPlayedNotation(move.notation);
  }

  return (
    <>
      <Card style={styles.card}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.explanation}>
          <AppText variant={isCompact ? 'label' : 'heading'} role="heading">
            {title}
          </AppText>
          <AppText variant="caption" colour="textSecondary" style={isCompact && styles.compactText}>
            {text}
          </AppText>
        </ScrollView>
      </Card>
      <CubeView
        key={size}
        ref={cubeView}
        stickers={playedMove ? applyMove(solvedStickers, playedMove) : solvedStickers}
        label={t('guide.cube')}
        arrowMove={playedMove}
        style={styles.cube}
      />
      <View style={styles.sentence}>
        <AppText
          variant={isCompact ? 'caption' : 'body'}
          isCentred
          colour={playedMove ? 'text' : 'textSecondary'}
        >
          {playedMove ? getMoveSentence(t, size, playedMove) : t('guide.prompt')}
        </AppText>
      </View>
      <View style={styles.chips}>
        {moves.map((move) => (
          <MoveChip
            key={move.notation}
            notation={move.notation}
            label={`${move.notation}: ${getMoveSentence(t, size, move)}`}
            isSelected={move === playedMove}
            onPress={() => playMove(move)}
            style={styles.chip}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: 0 },
  explanation: { gap: spacing.xs, padding: spacing.md },
  compactText: { fontSize: 13 },
  cube: { flex: 1, minHeight: 140 },
  sentence: { minHeight: 42, justifyContent: 'center' },
  chips: { flexDirection: 'row', gap: 3 },
  chip: { flex: 1 },
});

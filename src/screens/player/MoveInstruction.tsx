import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { QueuedTurn } from './usePlayback';
import { AppText } from '../../components/AppText';
import { getMoveSentence } from '../../components/moveSentence';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsCompact } from '../../components/useIsCompact';
import type { Solution } from '../../stores/types';
import { spacing } from '../../theme';

type Props = { solution: Solution; stepIndex: number; activeTurn: QueuedTurn | null };

/** Two lines of the sentence, reserved so that the cube does not resize between moves. */
const SENTENCE_HEIGHT = 42;

function getStatus(stepIndex: number, activeTurn: QueuedTurn | null) {
  if (activeTurn) return activeTurn.isReversed ? 'undoing' : 'turning';
  return stepIndex === 0 ? 'first' : 'next';
}

export function MoveInstruction({ solution: { size, moves }, stepIndex, activeTurn }: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { fontScale } = useWindowDimensions();
  const move = moves[activeTurn?.moveIndex ?? stepIndex];
  const status = t(`player.status.${getStatus(stepIndex, activeTurn)}`);
  const sentence = getMoveSentence(t, size, move);
  const stepLabel = t('player.step', { step: stepIndex, total: moves.length });
  useAnnouncement(activeTurn ? null : `${stepLabel}. ${status}: ${sentence}`);

  return (
    <View accessible style={styles.container}>
      <View style={styles.statusRow}>
        <AppText
          variant="overline"
          colour={activeTurn ? 'highlight' : 'accentBright'}
          style={styles.status}
        >
          {status}
        </AppText>
        <AppText variant="label" colour="textSecondary">
          {stepLabel}
        </AppText>
      </View>
      <View style={[styles.moveRow, { minHeight: SENTENCE_HEIGHT * fontScale }]}>
        <AppText
          variant="display"
          testID="move-notation"
          style={[styles.notation, isCompact && styles.compactNotation]}
        >
          {move.notation}
        </AppText>
        <AppText style={[styles.sentence, isCompact && styles.compactSentence]}>{sentence}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.screen },
  statusRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  status: { flex: 1 },
  moveRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  notation: { minWidth: 68 },
  compactNotation: { minWidth: 48, fontSize: 34 },
  sentence: { flex: 1, fontSize: 18, fontWeight: '600' },
  compactSentence: { fontSize: 14 },
});

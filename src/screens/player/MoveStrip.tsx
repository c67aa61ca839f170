import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { listStripSegments } from './steps';
import type { StripSegment } from './steps';
import { AppText } from '../../components/AppText';
import { MoveChip } from '../../components/MoveChip';
import { useIsCompact } from '../../components/useIsCompact';
import { createRange } from '../../cube/geometry';
import type { Solution } from '../../stores/types';
import { colours, spacing } from '../../theme';

type Props = {
  solution: Solution;
  /** The move to mark. Earlier moves are done. */
  moveIndex: number;
  onJump: (stepIndex: number) => void;
};

/** A no-break space, which keeps the caption's line height. */
const BLANK_CAPTION = '\u00a0';

const CHIP_WIDTH = 48;
const CHIP_GAP = 6;
const CHIP_PITCH = CHIP_WIDTH + CHIP_GAP;

/** The marked move keeps this many done moves in view before it. */
const LEADING_CHIP_COUNT = 2;

export function MoveStrip({ solution, moveIndex, onJump }: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isMotionReduced = useReducedMotion();
  const list = useRef<FlatList<StripSegment>>(null);
  const segments = useMemo(() => listStripSegments(solution), [solution]);
  const hasCaptions = solution.method === 'beginner';

  const scrollOffset = Math.max(0, moveIndex - LEADING_CHIP_COUNT) * CHIP_PITCH;
  useEffect(() => {
    list.current?.scrollToOffset({ offset: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  function renderSegment({ startIndex, endIndex, algorithmId }: StripSegment) {
    return (
      <View style={{ width: (endIndex - startIndex) * CHIP_PITCH }}>
        {hasCaptions && (
          <View style={[styles.caption, algorithmId && styles.algorithmCaption]}>
            <AppText
              variant="label"
              colour="textSecondary"
              numberOfLines={1}
              style={isCompact ? styles.compactCaptionText : styles.captionText}
            >
              {algorithmId ? t(`learn.algorithms.${algorithmId}`) : BLANK_CAPTION}
            </AppText>
          </View>
        )}
        <View style={styles.chips}>
          {createRange(endIndex - startIndex).map((offset) => {
            const index = startIndex + offset;
            const { notation } = solution.moves[index];
            return (
              <MoveChip
                key={index}
                notation={notation}
                label={t('player.stripMove', { step: index + 1, notation })}
                isSelected={index === moveIndex}
                isDone={index < moveIndex}
                onPress={() => onJump(index)}
                style={styles.chip}
              />
            );
          })}
        </View>
      </View>
    );
  }

  return (
    <FlatList
      ref={list}
      horizontal
      data={segments}
      keyExtractor={({ startIndex }) => String(startIndex)}
      renderItem={({ item }) => renderSegment(item)}
      getItemLayout={(_, index) => {
        const { startIndex, endIndex } = segments[index];
        return {
          index,
          offset: startIndex * CHIP_PITCH,
          length: (endIndex - startIndex) * CHIP_PITCH,
        };
      }}
      onLayout={() => list.current?.scrollToOffset({ offset: scrollOffset, animated: false })}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { paddingLeft: spacing.screen, paddingRight: spacing.screen - CHIP_GAP },
  caption: {
    marginRight: CHIP_GAP,
    marginBottom: 3,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  algorithmCaption: { borderBottomColor: colours.accent },
  // A fixed line height aligns the chips below captions whose fallback font is taller.
  captionText: { lineHeight: 18 },
  compactCaptionText: { fontSize: 11, lineHeight: 15 },
  chips: { flexDirection: 'row', gap: CHIP_GAP },
  chip: { width: CHIP_WIDTH },
});

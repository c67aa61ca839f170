import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Playback } from './usePlayback';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { useIsCompact } from '../../components/useIsCompact';
import { useIsTablet } from '../../components/useIsTablet';
import { sizes, spacing } from '../../theme';

type Props = { playback: Playback; canStepBackward: boolean; canStepForward: boolean };

export function PlaybackControls({ playback, canStepBackward, canStepForward }: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isTablet = useIsTablet();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon={isCompact ? undefined : ChevronLeft}
        label={t('player.previous')}
        disabled={!canStepBackward}
        onPress={playback.stepBackward}
        style={styles.stepButton}
      />
      <IconButton
        isFilled
        icon={playback.isPlaying ? Pause : Play}
        label={t(playback.isPlaying ? 'player.pause' : 'player.play')}
        disabled={!canStepForward}
        onPress={playback.togglePlayback}
        style={{ width: isTablet ? sizes.tabletButton : sizes.button }}
      />
      <Button
        icon={isCompact ? undefined : ChevronRight}
        isIconTrailing
        label={t('player.next')}
        disabled={!canStepForward}
        onPress={playback.stepForward}
        style={styles.stepButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  stepButton: { flex: 1, paddingHorizontal: spacing.xs },
});

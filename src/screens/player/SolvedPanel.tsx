import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ShareIcon from 'lucide-react-native/icons/share';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SaveAction } from './PlayerActions';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useHaptics } from '../../components/useHaptics';
import { useIsCompact } from '../../components/useIsCompact';
import { countMoves } from '../../cube/moves';
import type { Solution } from '../../stores/types';
import { spacing } from '../../theme';

type Props = {
  solution: Solution;
  saveAction?: SaveAction;
  onPrevious: () => void;
  onShare: () => void;
  onCompare?: () => void;
  onDone: () => void;
};

export function SolvedPanel({
  solution,
  saveAction,
  onPrevious,
  onShare,
  onCompare,
  onDone,
}: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { size, moves } = solution;
  const saveIcon = saveAction?.isSaved ? BookmarkCheck : Bookmark;
  const playHaptic = useHaptics();
  const playSuccessHaptic = useEffectEvent(() => playHaptic('success'));
  useEffect(() => playSuccessHaptic(), []);
  useAnnouncement(t('player.solved'));

  return (
    <View style={styles.panel}>
      <Card tone="success" style={[styles.banner, isCompact && styles.compactBanner]}>
        <AppText variant={isCompact ? 'counter' : 'title'} colour="accentBright" role="heading">
          {t('player.solved')}
        </AppText>
        <AppText variant="caption" colour="textSecondary" isCentred>
          {t('player.step', { step: moves.length, total: moves.length })} ·{' '}
          {t('common.moveCount', { count: countMoves(size, moves) })}
        </AppText>
      </Card>
      <ButtonRow isTwoColumn>
        <Button
          variant="secondary"
          icon={isCompact ? undefined : ChevronLeft}
          label={t('player.previous')}
          disabled={moves.length === 0}
          onPress={onPrevious}
        />
        <Button
          variant="secondary"
          icon={isCompact ? undefined : ShareIcon}
          label={t('common.share')}
          onPress={onShare}
        />
      </ButtonRow>
      <ButtonRow isTwoColumn>
        {saveAction && (
          <Button
            variant="secondary"
            icon={isCompact ? undefined : saveIcon}
            label={t(saveAction.isSaved ? 'player.saved' : 'player.save')}
            onPress={saveAction.onPress}
          />
        )}
        <Button label={t('common.done')} onPress={onDone} />
      </ButtonRow>
      {onCompare && (
        <Button variant="link" label={t('player.looksDifferent')} onPress={onCompare} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingHorizontal: spacing.screen },
  banner: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
  compactBanner: { gap: 0, marginBottom: 0, padding: spacing.sm },
});

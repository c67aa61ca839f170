import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ShareIcon from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { SpeedSlider } from '../../components/SpeedSlider';
import { spacing } from '../../theme';

type Props = {
  animSeconds: number;
  onAnimSecondsChange: (animSeconds: number) => void;
  onShare: () => void;
  onCompare?: () => void;
};

/** The speed slider and the secondary actions. */
export function PlayerOptions({ animSeconds, onAnimSecondsChange, onShare, onCompare }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      <View style={styles.speedRow}>
        <AppText variant="caption" colour="textSecondary">
          {t('common.speed')}
        </AppText>
        <SpeedSlider animSeconds={animSeconds} onChange={onAnimSecondsChange} />
        <AppText variant="caption" colour="textSecondary" style={styles.speedValue}>
          {t('player.seconds', { seconds: animSeconds })}
        </AppText>
      </View>
      <View style={styles.actionRow}>
        <IconButton
          icon={CircleQuestionMark}
          colour="textSecondary"
          label={t('guide.title')}
          onPress={() => navigation.navigate('MoveGuide')}
        />
        {onCompare && (
          <Button
            variant="link"
            label={t('player.looksDifferent')}
            onPress={onCompare}
            style={styles.compareButton}
          />
        )}
        <IconButton
          icon={ShareIcon}
          colour="textSecondary"
          label={t('common.share')}
          onPress={onShare}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  speedRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  speedValue: { fontVariant: ['tabular-nums'] },
  actionRow: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.sm,
  },
  compareButton: { flexShrink: 1 },
});

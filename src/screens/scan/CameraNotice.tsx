import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../platform/services';
import { colours, radii, spacing } from '../../theme';

type Props = {
  problem: 'undetermined' | 'denied' | 'missing' | 'failed';
  onRetry: () => void;
  onUseManualInput: () => void;
};

/** Explains why there is no live picture, and what to do instead. */
export function CameraNotice({ problem, onRetry, onUseManualInput }: Props) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const title = t(`scan.notices.${problem}.title`);
  const Icon = problem === 'undetermined' ? Camera : CameraOff;
  useAnnouncement(title);
  return (
    <>
      <ScrollView contentContainerStyle={styles.explanation}>
        <View style={styles.badge}>
          <Icon size={40} color={colours.textSecondary} />
        </View>
        <AppText variant="title" role="heading" isCentred>
          {title}
        </AppText>
        <AppText colour="textSecondary" isCentred>
          {t(`scan.notices.${problem}.message`)}
        </AppText>
      </ScrollView>
      <View style={styles.actions}>
        {problem === 'denied' && (
          <Button icon={Settings} label={t('scan.openSettings')} onPress={camera.openSettings} />
        )}
        {problem === 'failed' && <Button label={t('common.retry')} onPress={onRetry} />}
        <Button
          variant={problem === 'missing' ? 'primary' : 'secondary'}
          icon={Paintbrush}
          label={t('scan.useManualInput')}
          onPress={onUseManualInput}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  explanation: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.screen,
  },
  badge: { padding: spacing.xl, borderRadius: radii.pill, backgroundColor: colours.fill },
  actions: { gap: spacing.md, paddingHorizontal: spacing.screen },
});

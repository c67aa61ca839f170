import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { StatusMessage } from '../../components/StatusMessage';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../platform/services';
import { spacing } from '../../theme';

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
  useAnnouncement(title);
  return (
    <>
      <StatusMessage
        icon={problem === 'undetermined' ? Camera : CameraOff}
        title={title}
        message={t(`scan.notices.${problem}.message`)}
      />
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
  actions: { gap: spacing.md, paddingHorizontal: spacing.screen },
});

import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { CaptureState, Review } from './useFaceCapture';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Touchable } from '../../components/Touchable';
import { useIsCompact } from '../../components/useIsCompact';
import { colours, radii } from '../../theme';

type Props = {
  state: CaptureState;
  isCameraReady: boolean;
  onCapture: () => void;
  onAccept: (review: Review) => void;
  onRetake: () => void;
};

export function CaptureControls({ state, isCameraReady, onCapture, onAccept, onRetake }: Props) {
  const { t } = useTranslation();
  const shutterWidth = useIsCompact() ? 58 : 76;

  function renderControls() {
    if ('pending' in state) {
      const isResolving = state.kind === 'resolving';
      return (
        <ButtonRow>
          <Button
            variant="secondary"
            icon={RotateCcw}
            label={t('scan.retake')}
            disabled={isResolving}
            onPress={onRetake}
          />
          <Button
            icon={Check}
            label={t('scan.accept')}
            disabled={isResolving}
            onPress={() => onAccept(state)}
          />
        </ButtonRow>
      );
    }
    if (state.kind === 'captureFailed') {
      return <Button icon={RotateCcw} label={t('common.retry')} onPress={onRetake} />;
    }
    const isCapturing = state.kind === 'capturing';
    return (
      <Touchable
        label={t('scan.capture')}
        disabled={!isCameraReady || isCapturing}
        onPress={onCapture}
        style={[styles.shutter, { width: shutterWidth, height: shutterWidth }]}
      >
        <View style={styles.shutterCentre}>
          {isCapturing && <ActivityIndicator color={colours.onAccent} />}
        </View>
      </Touchable>
    );
  }

  // One height for every state keeps the live picture from resizing.
  return <View style={[styles.container, { minHeight: shutterWidth }]}>{renderControls()}</View>;
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  shutter: {
    alignSelf: 'center',
    padding: 4,
    borderWidth: 4,
    borderRadius: radii.pill,
    borderColor: colours.text,
  },
  shutterCentre: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colours.accent,
  },
});

import { useIsFocused } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { CameraNotice } from './CameraNotice';
import { FaceScanner } from './FaceScanner';
import { useCameraPermission } from './useCameraPermission';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation';
import { useIsCameraAvailable } from '../../platform/camera/useIsCameraAvailable';
import { useServices } from '../../platform/services';
import { useDraftStore } from '../../stores/context';
import { isScanUnfinished } from '../../stores/draft';
import type { CubeDraft } from '../../stores/types';

/** The system turns the torch off in the background, so the button follows. */
function useTorch() {
  const [isTorchOn, setIsTorchOn] = useState(false);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background') setIsTorchOn(false);
    });
    return () => subscription.remove();
  }, []);
  return { isTorchOn, toggleTorch: () => setIsTorchOn(!isTorchOn) };
}

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const { t } = useTranslation();
  const { camera } = useServices();
  const draft = useDraftStore((state) => state.draft);
  const setDraft = useDraftStore((state) => state.setDraft);
  const permission = useCameraPermission();
  const isCameraAvailable = useIsCameraAvailable();
  const isFocused = useIsFocused();
  const { isTorchOn, toggleTorch } = useTorch();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (draft === null) return null;
  const rescanFace = route.params?.rescanFace;

  function openEditor() {
    if (rescanFace) navigation.goBack();
    else navigation.replace('Editor');
  }

  function saveCapture(scannedDraft: CubeDraft) {
    setDraft(scannedDraft);
    if (rescanFace || !isScanUnfinished(scannedDraft)) openEditor();
  }

  const switchToManualInput = () => {
    if (isScanUnfinished(draft)) setDraft({ ...draft, source: 'manual' });
    openEditor();
  };

  function reportCameraError(reason: 'missing' | 'failed') {
    if (reason === 'missing') camera.availability.setState({ isAvailable: false });
    else setHasCameraFailed(true);
  }

  function findProblem() {
    if (!isCameraAvailable) return 'missing';
    if (permission !== 'granted') return permission;
    return hasCameraFailed ? 'failed' : null;
  }

  const problem = findProblem();
  const torchButton = (
    <IconButton
      icon={Flashlight}
      label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
      colour={isTorchOn ? 'highlight' : 'text'}
      isFilled={isTorchOn}
      onPress={toggleTorch}
    />
  );
  return (
    <Screen title={t('scan.title', { size: draft.size })} actions={!problem && torchButton}>
      {problem ? (
        <CameraNotice
          problem={problem}
          onRetry={() => setHasCameraFailed(false)}
          onUseManualInput={switchToManualInput}
        />
      ) : (
        <FaceScanner
          draft={draft}
          rescanFace={rescanFace}
          isCameraOn={isFocused && permission === 'granted'}
          isTorchOn={isTorchOn}
          onAccepted={saveCapture}
          onCameraError={reportCameraError}
        />
      )}
    </Screen>
  );
}

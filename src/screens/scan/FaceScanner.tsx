import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptureControls } from './CaptureControls';
import { CaptureFailure, CaptureReview } from './CaptureReview';
import { FacePrompt } from './FacePrompt';
import { FaceStrip } from './FaceStrip';
import { GridOverlay } from './GridOverlay';
import { LiveCamera } from './LiveCamera';
import { findNextFace } from './scanDraft';
import { ScanProgress } from './ScanProgress';
import { useFaceCapture } from './useFaceCapture';
import { useIsCompact } from '../../components/useIsCompact';
import type { Face } from '../../cube/types';
import type { CameraHandle, CameraPreviewProps } from '../../platform/camera/types';
import { getGridWidth } from '../../recognition/grid';
import type { Dimensions } from '../../recognition/grid';
import { SCAN_ORDER } from '../../recognition/scanOrder';
import type { CubeDraft } from '../../stores/types';
import { colours, radii, spacing } from '../../theme';

type Props = {
  draft: CubeDraft;
  /** Captures only this face, instead of each missing one. */
  rescanFace?: Face;
  isCameraOn: boolean;
  isTorchOn: boolean;
  onAccepted: (draft: CubeDraft) => void;
  onCameraError: CameraPreviewProps['onError'];
};

export function FaceScanner(props: Props) {
  const { draft, rescanFace, isCameraOn, isTorchOn, onAccepted, onCameraError } = props;
  const isCompact = useIsCompact();
  const camera = useRef<CameraHandle>(null);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const [preview, setPreview] = useState<Dimensions | null>(null);
  const [face, setFace] = useState(rescanFace ?? findNextFace(draft) ?? SCAN_ORDER[0]);
  const [heldFace, setHeldFace] = useState<Face | null>(null);

  const { state, captureFace, acceptFace, discardCapture } = useFaceCapture(
    draft,
    face,
    (scanned) => {
      if (!rescanFace) {
        setHeldFace(face);
        setFace(findNextFace(scanned) ?? face);
      }
      onAccepted(scanned);
    },
  );

  function selectFace(selectedFace: Face) {
    discardCapture();
    setFace(selectedFace);
  }

  const isBusy = state.kind === 'capturing' || state.kind === 'resolving';
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {!rescanFace && <ScanProgress draft={draft} face={face} />}
      <FacePrompt draft={draft} face={face} heldFace={heldFace} />
      <View
        testID="viewfinder"
        style={styles.viewfinder}
        onLayout={({ nativeEvent }) => setPreview(nativeEvent.layout)}
      >
        {isCameraOn && (
          <LiveCamera
            ref={camera}
            face={face}
            size={draft.size}
            isTorchOn={isTorchOn}
            isReady={isCameraReady}
            onReady={() => setIsCameraReady(true)}
            onError={onCameraError}
          />
        )}
        {preview && isCameraReady && (
          <GridOverlay size={draft.size} width={getGridWidth(preview)} />
        )}
        {'pending' in state && <CaptureReview review={state} />}
        {state.kind === 'captureFailed' && <CaptureFailure />}
      </View>
      {!rescanFace && <FaceStrip draft={draft} face={face} isBusy={isBusy} onSelect={selectFace} />}
      <CaptureControls
        state={state}
        isCameraReady={isCameraReady && preview !== null}
        onCapture={() => camera.current && preview && captureFace(camera.current, preview)}
        onAccept={acceptFace}
        onRetake={discardCapture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  compact: { gap: spacing.sm, paddingTop: 0 },
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.dialog,
    backgroundColor: colours.card,
  },
});

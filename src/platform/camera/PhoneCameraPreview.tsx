import { CameraView } from 'expo-camera';
import type { CameraMountError, CameraOrientation } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { renderImage } from './renderImage';
import { findStillRotation } from './stillRotation';
import type { CameraPreviewProps, Still } from './types';

/** A size that both platforms accept. The default is the largest, which takes seconds to decode. */
const PICTURE_SIZE = '1920x1080';
/** Leaves every patch several times the pixels that it is reduced to. */
const STILL_WIDTH = 640;
/** CameraX's messages for a device without a back camera, as opposed to a busy one. */
const MISSING_CAMERA_PATTERN = /No available camera|Available cameras: 0/i;

async function takeStill(camera: CameraView, orientation: CameraOrientation): Promise<Still> {
  // With `pictureRef` the photo is never written to disk.
  const picture = await camera.takePictureAsync({ pictureRef: true, shutterSound: false });
  try {
    const image = await renderImage(picture, (context) => context.resize({ width: STILL_WIDTH }));
    return {
      uri: image,
      width: image.width,
      height: image.height,
      ...findStillRotation(image, orientation),
      release: () => image.release(),
    };
  } finally {
    picture.release();
  }
}

export function PhoneCameraPreview(props: CameraPreviewProps) {
  const { ref, face, size, isTorchOn, onReady, onError } = props;
  const { t } = useTranslation();
  const camera = useRef<CameraView>(null);
  const orientation = useRef<CameraOrientation>('portrait');

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (camera.current === null) throw new Error('takePicture was called on an unmounted camera');
      return takeStill(camera.current, orientation.current);
    },
  }));

  async function reportReady() {
    // iOS reports ready even without a camera. Android has no list of lenses.
    const lenses = Platform.OS === 'ios' ? await camera.current?.getAvailableLensesAsync() : null;
    if (lenses?.length === 0) onError('missing');
    else onReady();
  }

  function reportMountError({ message }: CameraMountError) {
    onError(MISSING_CAMERA_PATTERN.test(message) ? 'missing' : 'failed');
  }

  // No `ratio`: it would make Android letterbox the picture instead of filling the view.
  return (
    <CameraView
      ref={camera}
      accessible
      accessibilityLabel={t('scan.preview', { size, face: t(`sticker.faceLabel.${face}`) })}
      style={StyleSheet.absoluteFill}
      pictureSize={PICTURE_SIZE}
      animateShutter={false}
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onResponsiveOrientationChanged={(event) => (orientation.current = event.orientation)}
      onCameraReady={() => reportReady().catch(() => onError('failed'))}
      onMountError={reportMountError}
    />
  );
}

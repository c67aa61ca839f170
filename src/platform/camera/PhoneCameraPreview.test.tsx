import { act, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { PhoneCameraPreview } from './PhoneCameraPreview';
import { renderImage } from './renderImage';

jest.mock('./renderImage');
jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: (key) => key }) }));

function renderPreview({ lenses = ['Back Camera'], still = { width: 640, height: 853 } } = {}) {
  const picture = { release: jest.fn() };
  const takePictureAsync = jest
    .spyOn(CameraView.prototype, 'takePictureAsync')
    .mockResolvedValue(picture);
  jest.spyOn(CameraView.prototype, 'getAvailableLensesAsync').mockResolvedValue(lenses);
  jest.mocked(renderImage).mockResolvedValue(still);
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<PhoneCameraPreview face="F" size={3} isTorchOn={false} {...props} />);
  return { ...props, picture, takePictureAsync, events: screen.UNSAFE_getByType(CameraView).props };
}

test('the photo is taken in memory and released', async () => {
  const { ref, picture, takePictureAsync } = renderPreview();
  await ref.current.takePicture();

  expect(takePictureAsync).toHaveBeenCalledWith({ pictureRef: true, shutterSound: false });
  expect(picture.release).toHaveBeenCalledTimes(1);
});

test.each([
  ['portrait', { width: 640, height: 853 }, 0, false],
  ['portraitUpsideDown', { width: 640, height: 853 }, 180, false],
  ['landscapeLeft', { width: 640, height: 480 }, 270, false],
  ['landscapeRight', { width: 640, height: 480 }, 90, false],
  ['portrait', { width: 640, height: 480 }, 270, true],
  ['landscapeLeft', { width: 640, height: 853 }, 0, false],
])(
  'a report of %s with a still of %j is a rotation of %i',
  async (orientation, still, rotation, isRotationUncertain) => {
    const { ref, events } = renderPreview({ still });
    events.onResponsiveOrientationChanged({ orientation });

    expect(await ref.current.takePicture()).toMatchObject({ rotation, isRotationUncertain });
  },
);

test('an empty list of lenses means a missing camera on iOS only', async () => {
  const { events, onReady, onError } = renderPreview({ lenses: [] });
  await act(() => events.onCameraReady());

  expect(onError.mock.calls).toEqual(Platform.select({ ios: [['missing']], android: [] }));
  expect(onReady).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

test.each([
  ['Camera could not be started: No available camera can be found', 'missing'],
  ['Camera could not be started - Cannot Use Back Camera', 'failed'],
])('the mount error "%s" is reported as %s', (message, reason) => {
  const { events, onError } = renderPreview();
  events.onMountError({ message });

  expect(onError).toHaveBeenCalledWith(reason);
});

import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from './renderApp';
import type { CubeSize } from '../../src/cube/types';
import type { Services } from '../../src/platform/services';
import { createStores } from '../../src/stores/createStores';
import { createFakeCamera } from '../fakes/camera';
import type { FakeScene } from '../fakes/camera';

/** Renders the app and presses Camera Input. */
export async function startScan(
  size: CubeSize,
  scene: Partial<FakeScene> = {},
  overrides: Partial<Services> = {},
) {
  const fake = createFakeCamera(scene);
  const services = await renderApp({
    camera: fake.camera,
    readPixels: fake.readPixels,
    ...overrides,
  });
  await pressControl(`${size}×${size}`, 'radio');
  await pressControl('Camera Input');
  return { ...fake, services };
}

/** The test renderer computes no layout, and the shutter waits for one. */
export async function layOutViewfinder(): Promise<void> {
  const layout = { x: 0, y: 0, width: 300, height: 400 };
  fireEvent(await screen.findByTestId('viewfinder'), 'layout', { nativeEvent: { layout } });
}

export async function captureFace(): Promise<void> {
  await layOutViewfinder();
  await pressControl('Capture');
}

export async function scanFaces(faceCount: number): Promise<void> {
  for (let count = 0; count < faceCount; count++) {
    await captureFace();
    await pressControl('Accept');
  }
}

/** The draft as a restart would find it. */
export async function readDraft({ storage }: Services) {
  const stores = createStores(storage);
  await stores.smallStoresLoaded;
  return stores.draft.getState().draft;
}

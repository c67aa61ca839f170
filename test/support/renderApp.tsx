import { cleanupAsync, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../App';
import type { Services } from '../../src/platform/services';
import { createFakeCamera } from '../fakes/camera';
import { createFakeStorage } from '../fakes/storage';
import { createTestWorker } from '../fakes/worker';

/** Renders the whole app on fakes, and waits for its first screen. */
export async function renderApp(overrides: Partial<Services> = {}): Promise<Services> {
  const { camera, readPixels } = createFakeCamera();
  const services = {
    storage: createFakeStorage(),
    worker: createTestWorker(),
    camera,
    readPixels,
    shareText: jest.fn(async () => undefined),
    ...overrides,
  };
  render(<App services={services} />);
  await screen.findAllByRole('tab');
  return services;
}

/** Unmounts the app and renders it again on the same storage. */
export async function restartApp(services: Services): Promise<void> {
  await cleanupAsync();
  await renderApp(services);
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

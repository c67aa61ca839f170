import { screen } from '@testing-library/react-native';

import { createTestWorker } from '../fakes/worker';
import { pressControl, renderApp } from '../support/renderApp';

test('a fresh install opens on the Solve tab', async () => {
  await renderApp();
  expect(screen.getByRole('tab', { name: 'Solve' })).toBeSelected();
});

test('pressing a tab selects it', async () => {
  await renderApp();
  await pressControl('History', 'tab');
  expect(screen.getByRole('tab', { name: 'History' })).toBeSelected();
});

test('the error screen leads back to the Solve tab', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const preloadTables = () => {
    throw new Error('Injected failure');
  };
  await renderApp({ worker: { ...createTestWorker(), preloadTables } });
  await pressControl('Manual Input');

  await pressControl('Back to the start');

  expect(await screen.findByRole('tab', { name: 'Solve' })).toBeSelected();
  consoleError.mockRestore();
});

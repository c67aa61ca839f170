import { screen } from '@testing-library/react-native';

import { createSolvedState } from '../../src/cube/state';
import { pressControl } from '../support/renderApp';
import { readDraft, scanFaces, startScan } from '../support/scan';

test('acceptance check 6: a denied camera explains itself and offers both ways on', async () => {
  await startScan(3, { permission: 'denied' });

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Use manual input' })).toBeOnTheScreen();
});

test('acceptance check 7: a scanned solved 3x3 is already solved', async () => {
  const { services } = await startScan(3);
  await scanFaces(6);
  await pressControl('Solve');

  expect((await readDraft(services)).facelets).toEqual(createSolvedState(3).facelets);
  expect(await screen.findByText('Cube is already solved')).toBeOnTheScreen();
});

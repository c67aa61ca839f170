import { screen } from '@testing-library/react-native';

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

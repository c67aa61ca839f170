import { screen } from '@testing-library/react-native';

import { openEditor, paintFacelets } from '../support/editor';
import { pressControl, renderApp } from '../support/renderApp';

const RESUME_LABEL = 'Resume your 2×2, 1 of 24 stickers';

beforeEach(async () => {
  await renderApp();
  await openEditor(2);
});

async function returnToSolveTab() {
  await pressControl('Go back');
  await screen.findByRole('button', { name: 'Manual Input' });
}

test('an untouched draft has no Resume card', async () => {
  await returnToSolveTab();
  expect(screen.queryByRole('button', { name: /^Resume/ })).toBeNull();
});

describe('with a started draft', () => {
  beforeEach(async () => {
    await paintFacelets(2, [{ faceletIndex: 0, colour: 'R' }]);
    await returnToSolveTab();
  });

  test('the Resume card counts its stickers', () => {
    expect(screen.getByRole('button', { name: RESUME_LABEL })).toBeVisible();
  });

  test('cancelling a new cube keeps it', async () => {
    await pressControl('Manual Input');
    await pressControl('Cancel');
    expect(screen.getByRole('button', { name: RESUME_LABEL })).toBeVisible();
  });

  test('confirming a new cube replaces it', async () => {
    await pressControl('Manual Input');
    await pressControl('Start a new cube');
    expect(await screen.findAllByText('0 / 4')).toHaveLength(6);
  });
});

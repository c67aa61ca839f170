import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { readDrawnState, waitForCube } from '../support/cubeView';
import { createScrambledState, openPlayer } from '../support/player';
import { pressControl } from '../support/renderApp';

beforeEach(async () => {
  await openPlayer(createScrambledState('R U F'));
  await pressControl(/^Step 3:/);
  await pressControl('My cube looks different');
});

test('the selected face shows its expected colours', async () => {
  const layout = { width: 200, height: 200 };
  fireEvent(screen.getByTestId('fitted-square'), 'layout', { nativeEvent: { layout } });
  await pressControl('Top face');
  expect(screen.getByLabelText('Top, row 1, column 3: green')).toBeVisible();
});

test('confirming an earlier step continues from it', async () => {
  await pressControl('Go back a step');
  await pressControl('It matches — continue');
  expect(await screen.findByText('step 1 / 3')).toBeVisible();
});

test('confirming a later step continues from it', async () => {
  await pressControl('Next move');
  await pressControl('It matches — continue');
  expect(await screen.findByText('Solved')).toBeVisible();
});

test('the screen reader announces the compared step', async () => {
  await pressControl('Go back a step');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'At step 1 of 3, your cube should look like this.',
  );
});

test('leaving without a confirmation keeps the step', async () => {
  await pressControl('Go back a step');
  await pressControl('Go back');
  expect(await screen.findByText('step 2 / 3')).toBeVisible();
});

test('"Correct colours" starts from the expected state', async () => {
  await pressControl('Correct colours');
  await waitForCube();
  expect(readDrawnState()).toEqual(createScrambledState('R'));
});

test.each(['Correct colours', 'Scan again'])(
  'cancelling "%s" returns to the same step',
  async (label) => {
    await pressControl(label);
    await pressControl('Go back');
    expect(await screen.findByText('step 2 / 3')).toBeVisible();
  },
);

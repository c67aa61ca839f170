import { screen } from '@testing-library/react-native';

import { createFakeStorage } from '../fakes/storage';
import { paintFacelets, pressLabel, resumeDraft } from '../support/editor';
import { createSolution, loadStores } from '../support/history';
import { createScrambledState, openPlayer, saveSolve } from '../support/player';
import { createRandomState, createSeededRandom } from '../support/random';
import { pressControl } from '../support/renderApp';

const DRAFT_CARD_LABEL = /^Resume your 3×3,/;

const waitForSolveTab = () => screen.findByRole('button', { name: 'Manual Input' });

describe('at step 2 of 3', () => {
  beforeEach(async () => {
    await openPlayer(createScrambledState('R U F'));
    await pressControl(/^Step 3:/);
  });

  describe('Solve in the editor again', () => {
    beforeEach(async () => {
      await pressControl('Go back');
      await pressControl('Solve');
    });

    test('can continue at the same step', async () => {
      await pressControl('Yes, carry on');
      expect(await screen.findByText('step 2 / 3')).toBeVisible();
    });

    test('can restart from the entered colours', async () => {
      await pressControl('No, start again');
      expect(await screen.findByText('step 0 / 3')).toBeVisible();
    });
  });

  describe('after the draft was changed', () => {
    beforeEach(async () => {
      await pressControl('Go back');
      await pressControl('Clear');
      await paintFacelets(3, [{ faceletIndex: 0, colour: 'R' }]);
      await pressControl('Go back');
      await pressControl(/^Resume your 3×3 solution/);
    });

    test.each([
      ['saving the solve', () => saveSolve('Title')],
      ['finishing the solve', () => pressControl('Next')],
      ['a change of method', () => pressControl('Learn', 'radio')],
    ])('%s keeps the draft', async (_, runAction) => {
      await runAction();
      await pressControl('Done');
      expect(await screen.findByRole('button', { name: DRAFT_CARD_LABEL })).toBeVisible();
    });
  });

  test.each(['Correct colours', 'Scan again'])(
    'cancelling "%s" leaves no draft to go back to',
    async (label) => {
      await pressControl('My cube looks different');
      await pressControl(label);
      await pressControl('Go back');

      await pressControl('Go back');
      await waitForSolveTab();

      expect(screen.queryByRole('button', { name: DRAFT_CARD_LABEL })).toBeNull();
    },
  );

  test('solving corrected colours replaces the solution in the same Player', async () => {
    await pressControl('My cube looks different');
    await pressControl('Correct colours');
    await pressControl('Solve');
    await screen.findByText('step 0 / 1');

    await pressControl('Go back');

    expect(await waitForSolveTab()).toBeVisible();
  });

  test('a cube that turns out to be solved leaves nothing to resume', async () => {
    await pressControl('My cube looks different');
    await pressControl('Next move');
    await pressControl('Correct colours');
    await pressControl('Solve');

    await pressControl('Done');
    await waitForSolveTab();

    expect(screen.queryByRole('button', { name: /^Resume/ })).toBeNull();
  });

  test('the Solved panel offers the comparison', async () => {
    pressLabel('Next');
    await screen.findByText('Solved');
    await pressControl('My cube looks different');
    expect(await screen.findByText(/^At step 3 of 3/)).toBeVisible();
  });
});

test('a 4x4 does not inherit the beginner method of a stored solution', async () => {
  const storage = createFakeStorage();
  const solution = { ...createSolution(1), method: 'beginner' };
  (await loadStores(storage)).player.getState().setActiveSolve({ solution, stepIndex: 0 });
  const solve = jest.fn(() => new Promise(() => undefined));
  const worker = { solve, preloadTables: jest.fn() };
  await resumeDraft(createRandomState(4, createSeededRandom(1)), {}, { storage, worker });

  await pressControl('Solve');

  expect(solve.mock.calls[0][0].method).toBe('fewestMoves');
});

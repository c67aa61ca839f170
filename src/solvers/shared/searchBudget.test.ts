import { createSearchBudget } from './searchBudget';

function setUpBudget() {
  const runtime = { timeMs: 0, isCancelled: false };
  const host = {
    getTimeMs: () => runtime.timeMs,
    isCancelled: jest.fn(() => runtime.isCancelled),
    reportProgress: jest.fn(),
  };
  return { runtime, host, budget: createSearchBudget(host, { nodeLimit: 10_000, cutoffMs: 3000 }) };
}

test('no limit stops a search that has no solution', () => {
  const { runtime, budget } = setUpBudget();
  runtime.timeMs = 5000;
  expect(budget.spendNodes(20_000)).toBe(false);
});

test('a search with a solution stops exactly at the node limit', () => {
  const { budget } = setUpBudget();
  budget.markSolutionFound();
  expect([budget.spendNodes(9999), budget.spendNodes(1)]).toEqual([false, true]);
});

test('a search with a solution stops at the cutoff', () => {
  const { runtime, budget } = setUpBudget();
  budget.markSolutionFound();
  runtime.timeMs = 3000;
  expect(budget.spendNodes(1)).toBe(true);
});

test('cancellation stops a search that has no solution', () => {
  const { runtime, budget } = setUpBudget();
  runtime.isCancelled = true;
  expect([budget.spendNodes(1), budget.isCancelled()]).toEqual([true, true]);
});

test('polls the host once in 1,000 nodes', () => {
  const { host, budget } = setUpBudget();
  for (let count = 0; count < 5000; count++) budget.spendNodes(1);
  expect(host.isCancelled).toHaveBeenCalledTimes(5);
});

test('progress follows the nearer limit and ends at 1', () => {
  const { runtime, host, budget } = setUpBudget();
  budget.spendNodes(2000);
  runtime.timeMs = 1500;
  budget.spendNodes(1000);
  budget.spendNodes(20_000);
  expect(host.reportProgress.mock.calls.flat()).toEqual([0.2, 0.5, 1]);
});

test('a stage stops at its own limit while the whole search continues', () => {
  const { budget } = setUpBudget();
  budget.spendNodes(500);
  const stage = budget.createStageBudget(100);
  stage.markSolutionFound();
  expect([stage.spendNodes(99), stage.spendNodes(1), budget.spendNodes(1)]).toEqual([
    false,
    true,
    false,
  ]);
});

test('a stage stops at the limit of the whole search', () => {
  const { budget } = setUpBudget();
  budget.markSolutionFound();
  expect(budget.createStageBudget(Infinity).spendNodes(10_000)).toBe(true);
});

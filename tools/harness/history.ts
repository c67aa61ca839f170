import { setTimeout } from 'node:timers/promises';

import type { AppDriver } from './AppDriver';

const SWIPE_STEP_COUNT = 8;
/** A pause before the release, so that the swipe ends without velocity. */
const RELEASE_DELAY_MS = 150;

export async function openHistory(app: AppDriver, query: Record<string, string> = {}) {
  await app.startApp(query);
  await app.tapControl(app.t('shell.tabs.history'), 'tab');
}

/** Scrolls to the row whose label starts with `title`, and swipes it `distance` to the left. */
export async function swipeHistoryRow(app: AppDriver, title: string, distance: number) {
  const selector = `[role="button"][aria-label^=${JSON.stringify(title)}]`;
  const row = await app.page.locator(selector).waitHandle();
  const { right, centreY } = await row.evaluate((element) => {
    element.scrollIntoView({ block: 'center' });
    const bounds = element.getBoundingClientRect();
    return { right: bounds.right, centreY: bounds.top + bounds.height / 2 };
  });
  const startX = right - 20;
  const touch = await app.page.touchscreen.touchStart(startX, centreY);
  for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
    await touch.move(startX - (distance * step) / SWIPE_STEP_COUNT, centreY);
  }
  await setTimeout(RELEASE_DELAY_MS);
  await touch.end();
}

import type { AppDriver } from '../harness/AppDriver';

/** Starts the app, walks through some states, and calls `capture` in each. */
export type Scenario = (app: AppDriver, capture: (name: string) => Promise<void>) => Promise<void>;

import { createContext, useContext } from 'react';

import type { CameraService, ReadPixels } from './camera/types';
import type { CubeWorker } from './worker/types';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Everything that differs between the phone, the browser preview and the tests. */
export interface Services {
  storage: KeyValueStorage;
  worker: CubeWorker;
  camera: CameraService;
  readPixels: ReadPixels;
  /** Opens the system share sheet. */
  shareText(text: string): Promise<unknown>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (services === null) throw new Error('useServices was called outside ServicesContext');
  return services;
}

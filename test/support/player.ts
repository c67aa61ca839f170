import { screen } from '@testing-library/react-native';

import { resumeDraft } from './editor';
import { pressControl } from './renderApp';
import type { CubeState } from '../../src/cube/types';

/** Renders the app, and solves `state` from the editor. */
export async function openPlayer(state: CubeState) {
  const services = await resumeDraft(state);
  await pressControl('Solve');
  await screen.findByText('First move');
  return services;
}

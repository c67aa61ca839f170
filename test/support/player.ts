import { act, fireEvent, screen } from '@testing-library/react-native';

import { resumeDraft } from './editor';
import { pressControl } from './renderApp';
import { applyMoves } from '../../src/cube/moves';
import { parseMoves } from '../../src/cube/notation';
import { createSolvedState } from '../../src/cube/state';
import type { CubeState } from '../../src/cube/types';

export function createScrambledState(notation: string): CubeState {
  return applyMoves(createSolvedState(3), parseMoves(3, notation));
}

/** Renders the app, and solves `state` from the editor. */
export async function openPlayer(state: CubeState) {
  const services = await resumeDraft(state);
  await pressControl('Solve');
  await screen.findByText('First move');
  return services;
}

export async function saveSolve(title: string): Promise<void> {
  await pressControl(/^Saved?$/);
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await act(async () => fireEvent(screen.getByLabelText('Title'), 'submitEditing'));
}

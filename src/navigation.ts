import { CommonActions } from '@react-navigation/native';
import type { NavigationState } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Face } from './cube/types';
import type { ActiveSolve, Solution } from './stores/types';

export const HOME_TABS = ['solve', 'practice', 'history'] as const;
export type HomeTab = (typeof HOME_TABS)[number];

export type PlayerParams =
  /** Follows the active solve in the player store. */
  | { mode: 'solve' }
  /** Embedded in Practice: each step is also applied to the practice cube. */
  | { mode: 'help'; solution: Solution }
  /** Shows a History item. */
  | { mode: 'replay'; solution: Solution; title: string };

export type RootStackParamList = {
  Home: { tab: HomeTab };
  /** Continues the draft's scan, or recaptures only `rescanFace`. */
  Scan: { rescanFace?: Face } | undefined;
  /** Edits the draft. */
  Editor: undefined;
  Player: PlayerParams;
  /** "My cube looks different", for the active solve. */
  Compare: ActiveSolve;
  MoveGuide: undefined;
  Settings: undefined;
  Language: undefined;
  ColourScheme: undefined;
};

/** The screen that each draft source starts on. */
export const INPUT_ROUTES = { camera: 'Scan', manual: 'Editor' } as const;

/** For `navigation.dispatch`, when the draft of an Editor lower in the stack is gone. */
export function removeEditorRoute(state: NavigationState) {
  const routes = state.routes.filter(({ name }) => name !== 'Editor');
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's typing API.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging.
    interface RootParamList extends RootStackParamList {}
  }
}

import { useKeepAwake } from 'expo-keep-awake';

import { HelpPlayer } from './HelpPlayer';
import { ReplayPlayer } from './ReplayPlayer';
import { SolvePlayer } from './SolvePlayer';
import type { ScreenProps } from '../../navigation';

export function PlayerScreen({ route: { params } }: ScreenProps<'Player'>) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  switch (params.mode) {
    case 'solve':
      return <SolvePlayer />;
    case 'help':
      return <HelpPlayer initialSolution={params.solution} />;
    case 'replay':
      return <ReplayPlayer solution={params.solution} title={params.title} />;
  }
}

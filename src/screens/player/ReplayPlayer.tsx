import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { PlayerView } from './PlayerView';
import type { Solution } from '../../stores/types';

type Props = { solution: Solution; title: string };

/** Replays a History item, and stores nothing. */
export function ReplayPlayer({ solution, title }: Props) {
  const navigation = useNavigation();
  const [stepIndex, setStepIndex] = useState(0);
  return (
    <PlayerView
      title={title}
      solution={solution}
      stepIndex={stepIndex}
      onStepChange={setStepIndex}
      onDone={navigation.goBack}
    />
  );
}

import { useTranslation } from 'react-i18next';

import { countMoves } from '../../cube/moves';
import { formatMoves } from '../../cube/notation';
import { useServices } from '../../platform/services';
import type { Solution } from '../../stores/types';

export function useShareSolution({ size, moves }: Solution) {
  const { t } = useTranslation();
  const { shareText } = useServices();
  return () =>
    shareText(
      t('player.shareText', { size, count: countMoves(size, moves), moves: formatMoves(moves) }),
    );
}

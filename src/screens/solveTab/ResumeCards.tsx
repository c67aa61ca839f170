import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { CubeThumbnail } from '../../components/CubeThumbnail';
import { RowCard } from '../../components/RowCard';
import { createStickers } from '../../components/stickers';
import { isScanUnfinished } from '../../stores/draft';
import { getStepState } from '../../stores/solutionStates';
import type { ActiveSolve, CubeDraft } from '../../stores/types';

const THUMBNAIL_WIDTH = 44;

export function ResumeDraftCard({ draft }: { draft: CubeDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isScanning = isScanUnfinished(draft);
  const caption = isScanning
    ? t('solveTab.scannedFaces', { scanned: draft.scanFaces.length })
    : t('solveTab.enteredStickers', {
        entered: draft.facelets.filter((colour) => colour !== null).length,
        total: draft.facelets.length,
      });
  return (
    <RowCard
      picture={<CubeThumbnail stickers={createStickers(draft)} width={THUMBNAIL_WIDTH} />}
      title={t('solveTab.resumeDraft', { size: draft.size })}
      caption={caption}
      onPress={() => navigation.navigate(isScanning ? 'Scan' : 'Editor')}
    />
  );
}

export function ResumeSolutionCard({ activeSolve }: { activeSolve: ActiveSolve }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { solution, stepIndex } = activeSolve;
  const state = getStepState(activeSolve);
  return (
    <RowCard
      picture={<CubeThumbnail stickers={createStickers(state)} width={THUMBNAIL_WIDTH} />}
      title={t('solveTab.resumeSolution', { size: solution.size })}
      caption={t('player.step', { step: stepIndex, total: solution.moves.length })}
      onPress={() => navigation.navigate('Player', { mode: 'solve' })}
    />
  );
}

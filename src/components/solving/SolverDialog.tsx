import { useTranslation } from 'react-i18next';

import type { SolveFailureKind } from '../../platform/worker/types';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { ProgressBar } from '../ProgressBar';

export type SolverStatus = { kind: 'searching'; progress: number } | { kind: SolveFailureKind };

type Props = { status: SolverStatus; onRetry: () => void; onCancel: () => void };

export function SolverDialog({ status, onRetry, onCancel }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog
      isTransient
      title={t(`solver.${status.kind}.title`)}
      message={t(`solver.${status.kind}.message`)}
      onDismiss={onCancel}
    >
      {status.kind === 'searching' ? (
        <ProgressBar label={t('solver.searching.title')} progress={status.progress} />
      ) : (
        <Button label={t('common.retry')} onPress={onRetry} />
      )}
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}

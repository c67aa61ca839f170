import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components/SegmentedControl';
import { SOLVE_METHODS } from '../../solvers/types';
import type { SolveMethod } from '../../solvers/types';

type Props = {
  method: SolveMethod;
  onChange: (method: SolveMethod) => void;
};

export function MethodPicker({ method, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('player.method')}
      options={SOLVE_METHODS}
      value={method}
      getOptionLabel={(option) => t(`player.methods.${option}`)}
      onChange={onChange}
    />
  );
}

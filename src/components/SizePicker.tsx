import { useTranslation } from 'react-i18next';

import { SegmentedControl } from './SegmentedControl';
import { CUBE_SIZES } from '../cube/types';
import type { CubeSize } from '../cube/types';

type Props = { value: CubeSize; onChange: (size: CubeSize) => void };

export function SizePicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('common.cubeSize')}
      options={CUBE_SIZES}
      value={value}
      getOptionLabel={(size) => t('common.size', { size })}
      onChange={onChange}
    />
  );
}

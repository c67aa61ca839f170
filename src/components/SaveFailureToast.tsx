import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from './Toast';
import { useStores } from '../stores/context';

/** Shows a toast after each failed write, from any store. */
export function SaveFailureToast() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { writeFailures } = useStores();
  useEffect(
    () => writeFailures.subscribe(() => showToast({ message: t('common.couldNotSave') })),
    [writeFailures, showToast, t],
  );
  return null;
}

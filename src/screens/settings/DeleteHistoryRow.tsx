import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from './rows';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useShowToast } from '../../components/Toast';
import { useHistoryStore } from '../../stores/context';

/** Enabled for an empty history too, because storage can still hold unreadable records. */
export function DeleteHistoryRow() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const deleteAllRecords = useHistoryStore((state) => state.deleteAllRecords);
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteHistory() {
    setIsConfirming(false);
    if (await deleteAllRecords()) showToast({ message: t('settings.deleteAll.done') });
  }

  return (
    <>
      <Row
        title={t('settings.deleteAll.action')}
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('settings.deleteAll.title')}
          message={t('settings.deleteAll.message')}
          confirmLabel={t('settings.deleteAll.confirm')}
          isDestructive
          onConfirm={deleteHistory}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

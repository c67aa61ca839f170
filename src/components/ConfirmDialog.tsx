import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog } from './Dialog';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function ConfirmDialog(props: Props) {
  const { title, message, confirmLabel, isDestructive, onConfirm, onCancel } = props;
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onDismiss={onCancel}>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={onConfirm}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onCancel} />
    </Dialog>
  );
}

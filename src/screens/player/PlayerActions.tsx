import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { spacing } from '../../theme';

export interface SaveAction {
  isSaved: boolean;
  onPress: () => void;
}

type Props = { saveAction?: SaveAction; onDone: () => void };

/** The header buttons. */
export function PlayerActions({ saveAction, onDone }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {saveAction && (
        <Button
          variant="link"
          label={t(saveAction.isSaved ? 'player.saved' : 'player.save')}
          onPress={saveAction.onPress}
          style={styles.button}
        />
      )}
      <Button variant="text" label={t('common.done')} onPress={onDone} style={styles.button} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.sm },
});

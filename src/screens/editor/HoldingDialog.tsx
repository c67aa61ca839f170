import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ENTRY_ORDER } from './holding';
import { HoldingDiagram } from './HoldingDiagram';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { spacing } from '../../theme';

export function HoldingDialog({ onDismiss }: { onDismiss: () => void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('editor.holding.title')}
      message={t('editor.holding.introduction')}
      onDismiss={onDismiss}
      footer={<Button label={t('common.close')} variant="secondary" onPress={onDismiss} />}
    >
      {ENTRY_ORDER.map((face) => (
        <View key={face} accessible style={styles.row}>
          <HoldingDiagram face={face} width={48} />
          <View style={styles.text}>
            <AppText variant="strong">{t(`faces.${face}`)}</AppText>
            <AppText variant="caption" colour="textSecondary">
              {t(`editor.holding.movement.${face}`)}
            </AppText>
          </View>
        </View>
      ))}
      <AppText variant="caption" colour="textSecondary" isCentred>
        {t('editor.hint.gestures')}
      </AppText>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyHistory } from './EmptyHistory';
import { HistoryList } from './HistoryList';
import { AppText } from '../../components/AppText';
import { useHistoryStore } from '../../stores/context';
import { colours, spacing } from '../../theme';

export function HistoryTab() {
  const { t } = useTranslation();
  const isLoaded = useHistoryStore((state) => state.isLoaded);
  const records = useHistoryStore((state) => state.records);

  if (!isLoaded) {
    return (
      <View accessible aria-busy style={styles.loading}>
        <ActivityIndicator size="large" color={colours.accent} />
        <AppText colour="textSecondary" isCentred>
          {t('history.loading')}
        </AppText>
      </View>
    );
  }
  return records.length === 0 ? <EmptyHistory /> : <HistoryList records={records} />;
}

const styles = StyleSheet.create({
  loading: { flex: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.screen },
});

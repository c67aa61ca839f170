import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen';
import { spacing } from '../../theme';

type Props = { title: string; children: ReactNode };

export function SettingsPage({ title, children }: Props) {
  return (
    <Screen title={title}>
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.screen },
});

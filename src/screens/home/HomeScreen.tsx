import { useFocusEffect } from '@react-navigation/native';
import SettingsIcon from 'lucide-react-native/icons/settings';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import { TabRow } from './TabRow';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import type { ScreenProps } from '../../navigation';
import { spacing } from '../../theme';
import { HistoryTab } from '../history/HistoryTab';
import { PracticeTab } from '../practice/PracticeTab';
import { SolveTab } from '../solveTab/SolveTab';

const TAB_COMPONENTS = { solve: SolveTab, practice: PracticeTab, history: HistoryTab };

export function HomeScreen({ navigation, route }: ScreenProps<'Home'>) {
  const { t } = useTranslation();
  const { tab } = route.params;
  const TabComponent = TAB_COMPONENTS[tab];

  // Android's back button returns to the first tab before it leaves the app.
  useFocusEffect(
    useCallback(() => {
      if (tab === 'solve') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        navigation.setParams({ tab: 'solve' });
        return true;
      });
      return () => subscription.remove();
    }, [navigation, tab]),
  );

  return (
    <ScreenFrame>
      <View style={styles.header}>
        <AppText variant="brand" role="heading" style={styles.brand}>
          {t('common.appName')}
        </AppText>
        <IconButton
          icon={SettingsIcon}
          colour="textSecondary"
          label={t('shell.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <TabRow selectedTab={tab} onSelect={(nextTab) => navigation.setParams({ tab: nextTab })} />
      <TabComponent />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
  },
  brand: { flex: 1, textTransform: 'uppercase' },
});

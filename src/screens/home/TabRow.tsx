import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { useIsCompact } from '../../components/useIsCompact';
import { HOME_TABS } from '../../navigation';
import type { HomeTab } from '../../navigation';
import { colours, sizes, spacing } from '../../theme';

type Props = { selectedTab: HomeTab; onSelect: (tab: HomeTab) => void };

export function TabRow({ selectedTab, onSelect }: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <View role="tablist" style={styles.row}>
      {HOME_TABS.map((tab) => {
        const isSelected = tab === selectedTab;
        const label = t(`shell.tabs.${tab}`);
        return (
          <Touchable
            key={tab}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <AppText
              variant="strong"
              colour={isSelected ? 'text' : 'textMuted'}
              style={isCompact ? styles.compactLabel : styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    paddingHorizontal: spacing.screen,
    borderBottomWidth: 1,
    borderBottomColor: colours.border,
  },
  tab: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -1,
    borderBottomWidth: 3,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colours.accent },
  label: { fontSize: 15 },
  compactLabel: { fontSize: 14 },
});

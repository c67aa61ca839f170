import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFrame } from './ScreenFrame';
import { useIsCompact } from './useIsCompact';
import { spacing } from '../theme';

type Props = {
  title: string;
  /** Header buttons, at the trailing edge. */
  actions?: ReactNode;
  children: ReactNode;
};

/** A stack screen with a back button. `children` set their own horizontal padding. */
export function Screen({ title, actions, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  return (
    <ScreenFrame>
      <View style={styles.header}>
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
        <AppText
          variant={isCompact ? 'strong' : 'heading'}
          maxFontSizeMultiplier={1.3}
          role="heading"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
});

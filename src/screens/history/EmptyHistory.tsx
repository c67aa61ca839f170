import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CubeGlow } from '../../components/CubeGlow';
import { CubeThumbnail } from '../../components/CubeThumbnail';
import { createStickers } from '../../components/stickers';
import { useIsCompact } from '../../components/useIsCompact';
import { useIsTablet } from '../../components/useIsTablet';
import { createEmptyState } from '../../cube/state';
import { spacing } from '../../theme';

const EMPTY_CUBE = createStickers(createEmptyState(3));

export function EmptyHistory() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const regularCubeWidth = useIsTablet() ? 300 : 180;
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.picture}>
        <CubeGlow />
        <CubeThumbnail stickers={EMPTY_CUBE} width={isCompact ? 120 : regularCubeWidth} />
      </View>
      <AppText variant="heading" isCentred style={styles.message}>
        {t('history.empty.message')}
      </AppText>
      <Button
        label={t('history.empty.scan')}
        icon={Camera}
        onPress={() => navigation.navigate('Home', { tab: 'solve' })}
      />
      <Button
        label={t('history.empty.practise')}
        icon={Timer}
        variant="secondary"
        onPress={() => navigation.navigate('Home', { tab: 'practice' })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.screen,
    // Keeps the buttons above the Undo toast that follows the deletion of the last item.
    paddingBottom: 72,
  },
  picture: { alignItems: 'center', paddingVertical: spacing.xl },
  message: { alignSelf: 'center', maxWidth: 280, marginVertical: spacing.sm },
});

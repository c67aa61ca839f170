import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CubeView } from '../../components/cube3d/CubeView';
import type { CubeViewProps } from '../../components/cube3d/types';
import { IconButton } from '../../components/IconButton';
import { SuccessBurst } from '../../components/SuccessBurst';
import { useIsCompact } from '../../components/useIsCompact';
import { spacing } from '../../theme';

type Props = Pick<CubeViewProps, 'ref' | 'stickers' | 'label' | 'arrowMove'> & {
  isSolved: boolean;
  areOptionsOpen: boolean;
  onToggleOptions: () => void;
};

/** The 3D cube, with the success burst or a short screen's options button over it. */
export function PlayerCube({ isSolved, areOptionsOpen, onToggleOptions, ...cubeProps }: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  return (
    <View style={styles.area}>
      <CubeView {...cubeProps} style={styles.area} />
      {isSolved && <SuccessBurst />}
      {isCompact && !isSolved && (
        <IconButton
          isFilled
          icon={areOptionsOpen ? X : SlidersHorizontal}
          label={t(areOptionsOpen ? 'common.close' : 'player.options')}
          onPress={onToggleOptions}
          style={styles.optionsButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  optionsButton: { position: 'absolute', top: spacing.xs, right: spacing.screen },
});

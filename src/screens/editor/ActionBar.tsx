import Box from 'lucide-react-native/icons/box';
import Eraser from 'lucide-react-native/icons/eraser';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useIsCompact } from '../../components/useIsCompact';
import { colours, radii, sizes, spacing } from '../../theme';

type Props = {
  isFlat: boolean;
  isEmpty: boolean;
  /** The number of empty facelets that the painted ones determine. */
  fillableCount: number;
  onClear: () => void;
  onToggleView: () => void;
  onFill: () => void;
  onSolve: () => void;
};

/** The offer to fill shares a row with Solve, so it appears without moving the cube. */
export function ActionBar(props: Props) {
  const { isFlat, isEmpty, fillableCount, onClear, onToggleView, onFill, onSolve } = props;
  const { t } = useTranslation();
  const isCompact = useIsCompact();

  const clear = { icon: Eraser, label: t('editor.clear'), disabled: isEmpty, onPress: onClear };
  const toggleView = {
    icon: isFlat ? Box : Grid2x2,
    label: t(isFlat ? 'editor.cubeView' : 'editor.flatView'),
    onPress: onToggleView,
  };
  const fill = { label: t('editor.fill', { count: fillableCount }), onPress: onFill };
  const solveButton = <Button label={t('editor.solve')} onPress={onSolve} style={styles.solve} />;

  if (isCompact) {
    return (
      <View style={styles.row}>
        <IconButton isFilled {...clear} />
        <IconButton isFilled {...toggleView} />
        {fillableCount > 0 && (
          <Touchable {...fill} style={styles.compactFill}>
            <WandSparkles size={sizes.smallIcon} color={colours.highlight} />
            <AppText variant="label" colour="highlight">
              +{fillableCount}
            </AppText>
          </Touchable>
        )}
        {solveButton}
      </View>
    );
  }
  return (
    <>
      <ButtonRow>
        <Button variant="secondary" {...clear} />
        <Button variant="secondary" {...toggleView} />
      </ButtonRow>
      <View style={styles.row}>
        {fillableCount > 0 && (
          <Button variant="secondary" icon={WandSparkles} style={styles.fill} {...fill} />
        )}
        {solveButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  fill: { flexShrink: 1 },
  compactFill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colours.fill,
  },
  solve: { flexGrow: 1 },
});

import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isBeginnerStageId } from './steps';
import type { StageRange } from './steps';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CubeThumbnail } from '../../components/CubeThumbnail';
import { createStickers } from '../../components/stickers';
import { Touchable } from '../../components/Touchable';
import { useColourName } from '../../components/useColourName';
import { getFaceValues } from '../../cube/state';
import type { CubeState } from '../../cube/types';
import { getStagePicture } from '../../solvers/beginner/goals';
import type { StageId } from '../../solvers/types';
import { colours, sizes, spacing } from '../../theme';

type Props = {
  stage: StageRange;
  stageNumber: number;
  stageCount: number;
  /** The cube after this stage. */
  endState: CubeState;
  /** The cube after the whole solution. */
  solvedState: CubeState;
  isGoalShown: boolean;
  isSelected?: boolean;
  icon?: LucideIcon;
  onPress: () => void;
};

const BOTTOM_LAYER_STAGE_IDS: readonly StageId[] = ['cross', 'firstLayerCorners', 'firstLayer'];

/** A stage's title, goal and result. A stage that was already complete is disabled. */
export function StageRow(props: Props) {
  const {
    stage,
    stageNumber,
    stageCount,
    endState,
    solvedState,
    isGoalShown,
    isSelected,
    icon: Icon,
    onPress,
  } = props;
  const { t } = useTranslation();
  const getColourName = useColourName();
  const isSkipped = stage.startIndex === stage.endIndex;
  const picture = isBeginnerStageId(stage.id) ? getStagePicture(solvedState, stage.id) : endState;
  const title = t(`learn.stages.${stage.id}.title`);
  const goal = isSkipped
    ? t('player.stageSkipped')
    : t(`learn.stages.${stage.id}.goal`, {
        bottomColour: getColourName(getFaceValues(solvedState, 'D')[0]),
        topColour: getColourName(getFaceValues(solvedState, 'U')[0]),
      });

  return (
    <Touchable
      label={t('player.stageLabel', { number: stageNumber, total: stageCount, title, goal })}
      aria-selected={isSelected}
      disabled={isSkipped}
      onPress={onPress}
    >
      <Card tone={isSelected ? 'success' : 'neutral'} style={styles.card}>
        <CubeThumbnail
          stickers={createStickers(picture)}
          width={isGoalShown ? 48 : 34}
          viewpoint={BOTTOM_LAYER_STAGE_IDS.includes(stage.id) ? 'below' : 'above'}
        />
        <View style={styles.text}>
          <AppText variant="strong" style={styles.title}>
            <AppText variant="label" colour="accentBright">
              {stageNumber}/{stageCount}{' '}
            </AppText>
            {title}
          </AppText>
          {isGoalShown && (
            <AppText variant="caption" colour="textSecondary" style={styles.goal}>
              {goal}
            </AppText>
          )}
        </View>
        {Icon && <Icon size={sizes.smallIcon} color={colours.textMuted} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1 },
  title: { fontSize: 15 },
  goal: { marginBottom: 2, fontSize: 13 },
});

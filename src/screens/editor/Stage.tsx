import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Shrink from 'lucide-react-native/icons/shrink';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { EnlargedFace } from './EnlargedFace';
import { HoldingDialog } from './HoldingDialog';
import type { EditorView } from './useEditorView';
import { CubeView } from '../../components/cube3d/CubeView';
import type { CubeViewHandle } from '../../components/cube3d/types';
import { CubeNet, NET_ASPECT_RATIO, NET_COLUMN_COUNT } from '../../components/CubeNet';
import { IconButton } from '../../components/IconButton';
import type { StickerCube } from '../../components/stickers';
import { spacing } from '../../theme';

type ContentProps = {
  stickers: StickerCube;
  view: EditorView;
  onFaceletPress: (faceletIndex: number) => void;
};

type Area = { width: number; height: number };

/** Below this width per sticker, a tap on the net enlarges the face and does not paint. */
const MIN_PAINTABLE_WIDTH = 26;
/** A long message scrolls inside its card before the cube gets less of the window's height. */
const MIN_WINDOW_FRACTION = 0.25;

function CubeContent({ stickers, view: { target, setFacingFace }, onFaceletPress }: ContentProps) {
  const { t } = useTranslation();
  const cubeView = useRef<CubeViewHandle>(null);

  useEffect(() => {
    if (target.face) cubeView.current?.showFace(target.face);
    if (target.faceletIndices) cubeView.current?.showFacelets(target.faceletIndices);
  }, [target]);

  return (
    <CubeView
      ref={cubeView}
      stickers={stickers}
      label={t('editor.cubeLabel', { size: stickers.size })}
      onFaceletPress={onFaceletPress}
      onFacingFaceChange={setFacingFace}
      style={StyleSheet.absoluteFill}
    />
  );
}

function FlatContent({ stickers, view, onFaceletPress, area }: ContentProps & { area: Area }) {
  const availableWidth = Math.max(0, area.width - 2 * spacing.md);
  const netWidth = Math.min(availableWidth, area.height * NET_ASPECT_RATIO);
  const isNetPaintable = netWidth / (NET_COLUMN_COUNT * stickers.size) >= MIN_PAINTABLE_WIDTH;
  return (
    <View style={styles.flatContent}>
      {view.shownFace === null ? (
        <CubeNet
          stickers={stickers}
          width={netWidth}
          {...(isNetPaintable ? { onFaceletPress } : { onFacePress: view.showFace })}
        />
      ) : (
        <EnlargedFace
          stickers={stickers}
          face={view.shownFace}
          availableWidth={availableWidth}
          availableHeight={area.height}
          onFaceletPress={onFaceletPress}
        />
      )}
    </View>
  );
}

/** The cube, in 3D or flat, in the space that the controls leave. */
export function Stage(contentProps: ContentProps) {
  const { t } = useTranslation();
  const [area, setArea] = useState<Area>({ width: 0, height: 0 });
  const [isHelpShown, setIsHelpShown] = useState(false);
  const minHeight = useWindowDimensions().height * MIN_WINDOW_FRACTION;
  const { isFlat, shownFace, showNet } = contentProps.view;
  return (
    <View
      style={[styles.stage, { minHeight }]}
      onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}
    >
      {isFlat ? <FlatContent {...contentProps} area={area} /> : <CubeContent {...contentProps} />}
      {isFlat && shownFace !== null && (
        <IconButton
          icon={Shrink}
          label={t('editor.showAllFaces')}
          colour="textSecondary"
          onPress={showNet}
          style={[styles.cornerButton, { left: spacing.sm }]}
        />
      )}
      <IconButton
        icon={CircleQuestionMark}
        label={t('editor.holding.title')}
        colour="textSecondary"
        onPress={() => setIsHelpShown(true)}
        style={[styles.cornerButton, { right: spacing.sm }]}
      />
      {isHelpShown && <HoldingDialog onDismiss={() => setIsHelpShown(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, marginBottom: spacing.sm },
  flatContent: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  cornerButton: { position: 'absolute', top: 0 },
});

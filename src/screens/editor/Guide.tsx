import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { BulkEdit, EditorState } from './editorStore';
import { getErrorAdvice, getErrorTitle } from './errorText';
import { ENTRY_ORDER } from './holding';
import { HoldingDiagram } from './HoldingDiagram';
import { HoldingInstruction } from './HoldingInstruction';
import type { EditorView } from './useEditorView';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FlatSticker } from '../../components/FlatSticker';
import type { StickerCube } from '../../components/stickers';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useColourName } from '../../components/useColourName';
import { useIsCompact } from '../../components/useIsCompact';
import { useIsTablet } from '../../components/useIsTablet';
import { getFaceValues } from '../../cube/state';
import type { Face } from '../../cube/types';
import type { ValidationError } from '../../cube/validation/types';
import { colours, sizes, spacing } from '../../theme';

type Props = {
  editor: EditorState;
  view: EditorView;
  stickers: StickerCube;
  error: ValidationError | null;
};

type RowProps = { picture?: ReactNode; action?: ReactNode; children: ReactNode };

/** Its height is fixed, so that a change of text never moves the cube under the user's finger. */
function GuideRow({ picture, action, children }: RowProps) {
  const isCompact = useIsCompact();
  const isTablet = useIsTablet();
  return (
    <View style={[styles.row, isCompact && styles.compactRow, isTablet && styles.tabletRow]}>
      {picture}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
        {children}
      </ScrollView>
      {action}
    </View>
  );
}

function ErrorRow({ error }: { error: ValidationError }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const title = getErrorTitle(t, error, useColourName());
  useAnnouncement(title);
  return (
    <GuideRow picture={<CircleAlert size={sizes.icon} color={colours.errorText} />}>
      <AppText variant={isCompact ? 'label' : 'strong'} colour="errorText">
        {title}
      </AppText>
      <AppText variant="label" colour="textSecondary" style={styles.hint}>
        {getErrorAdvice(t, error)}
      </AppText>
    </GuideRow>
  );
}

function BulkEditRow({ bulkEdit, onUndo }: { bulkEdit: BulkEdit; onUndo: () => void }) {
  const { t } = useTranslation();
  const message = t(`editor.bulkEdit.${bulkEdit}`);
  useAnnouncement(message);
  return (
    <GuideRow
      picture={<CircleCheck size={sizes.icon} color={colours.accentBright} />}
      action={<Button variant="link" label={t('common.undo')} onPress={onUndo} />}
    >
      <AppText variant="label">{message}</AppText>
    </GuideRow>
  );
}

/** The first face after `shownFace` that has an uncertain sticker. */
function findNextUncertainFace(stickers: StickerCube, shownFace: Face | null): Face {
  const startIndex = shownFace === null ? 0 : ENTRY_ORDER.indexOf(shownFace) + 1;
  return [...ENTRY_ORDER.slice(startIndex), ...ENTRY_ORDER].filter((face) =>
    getFaceValues(stickers, face).some(({ isUncertain }) => isUncertain),
  )[0];
}

/** The line above the cube that says what to do next. */
export function Guide({ editor: { draft, lastBulkEdit, undo }, view, stickers, error }: Props) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const regularDiagramWidth = useIsTablet() ? 72 : 52;
  const { shownFace, isUpright, showFace } = view;
  const uncertainCount = stickers.facelets.filter(({ isUncertain }) => isUncertain).length;

  if (error !== null) return <ErrorRow error={error} />;
  if (lastBulkEdit !== null) return <BulkEditRow bulkEdit={lastBulkEdit} onUndo={undo} />;
  if (uncertainCount > 0) {
    const showNextFace = () => showFace(findNextUncertainFace(stickers, shownFace));
    return (
      <GuideRow
        picture={!isCompact && <FlatSticker colour={null} isUncertain width={30} />}
        action={<Button variant="link" label={t('editor.showUncertain')} onPress={showNextFace} />}
      >
        <AppText variant="label">{t('editor.uncertainCount', { count: uncertainCount })}</AppText>
      </GuideRow>
    );
  }
  if (shownFace !== null && isUpright) {
    return (
      <GuideRow
        picture={<HoldingDiagram face={shownFace} width={isCompact ? 40 : regularDiagramWidth} />}
      >
        <HoldingInstruction state={draft} face={shownFace} isBrief={isCompact} />
      </GuideRow>
    );
  }
  return (
    <GuideRow>
      <AppText variant="label" colour="textSecondary" isCentred style={styles.hint}>
        {t(shownFace === null ? 'editor.hint.net' : 'editor.hint.freeView')}
      </AppText>
    </GuideRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: 84,
    paddingHorizontal: spacing.screen,
  },
  compactRow: { gap: spacing.sm, height: 64, paddingHorizontal: spacing.md },
  tabletRow: { height: 108 },
  text: { flexGrow: 1, justifyContent: 'center', gap: 2 },
  hint: { fontWeight: '400' },
});

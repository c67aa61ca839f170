import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../theme';

export interface SaveAction {
  isSaved: boolean;
  onPress: () => void;
}

type Props = { saveAction?: SaveAction; onDone: () => void };

/** The window width, at font scale 1, that holds the title and two labels in every language. */
const MIN_LABELLED_WIDTH = 340;

function SaveButton({ isSaved, onPress }: SaveAction) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const label = t(isSaved ? 'player.saved' : 'player.save');
  if (width < MIN_LABELLED_WIDTH * fontScale) {
    const icon = isSaved ? BookmarkCheck : Bookmark;
    return <IconButton icon={icon} colour="accentBright" label={label} onPress={onPress} />;
  }
  return <Button variant="link" label={label} onPress={onPress} style={styles.button} />;
}

/** The header buttons. */
export function PlayerActions({ saveAction, onDone }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {saveAction && <SaveButton {...saveAction} />}
      <Button variant="text" label={t('common.done')} onPress={onDone} style={styles.button} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.sm },
});

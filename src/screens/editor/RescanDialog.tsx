import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ENTRY_ORDER } from './holding';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { FaceGrid } from '../../components/FaceGrid';
import type { StickerCube } from '../../components/stickers';
import { Touchable } from '../../components/Touchable';
import { getFaceValues } from '../../cube/state';
import type { Face } from '../../cube/types';
import { spacing } from '../../theme';

type Props = { stickers: StickerCube; onSelect: (face: Face) => void; onDismiss: () => void };

export function RescanDialog({ stickers, onSelect, onDismiss }: Props) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('editor.rescan.title')}
      message={t('editor.rescan.message')}
      onDismiss={onDismiss}
    >
      <View style={styles.grid}>
        {ENTRY_ORDER.map((face) => (
          <Touchable
            key={face}
            label={t(`sticker.faceLabel.${face}`)}
            onPress={() => onSelect(face)}
            style={styles.face}
          >
            <FaceGrid stickers={getFaceValues(stickers, face)} width={66} />
            <AppText variant="label" colour="textSecondary" isCentred>
              {t(`faces.${face}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
      <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md, marginBottom: spacing.xs },
  face: { width: '33.3%', alignItems: 'center', gap: spacing.xs },
});

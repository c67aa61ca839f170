import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createEditorStickers } from './createEditorStickers';
import { NO_MARKS } from './diagnosis';
import { RescanDialog } from './RescanDialog';
import { IconButton } from '../../components/IconButton';
import type { Face } from '../../cube/types';
import { useStores } from '../../stores/context';
import type { CubeDraft } from '../../stores/types';

export function RescanButton({ draft }: { draft: CubeDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useStores();
  const [isDialogShown, setIsDialogShown] = useState(false);

  function rescanFace(face: Face) {
    setIsDialogShown(false);
    // Scan works on the stored draft, which Clear or a saved solve may have deleted.
    const { draft: storedDraft, setDraft } = stores.draft.getState();
    if (storedDraft === null) setDraft(draft);
    navigation.navigate('Scan', { rescanFace: face });
  }

  return (
    <>
      <IconButton
        icon={Camera}
        label={t('editor.rescan.title')}
        onPress={() => setIsDialogShown(true)}
      />
      {isDialogShown && (
        <RescanDialog
          stickers={createEditorStickers(draft, NO_MARKS)}
          onSelect={rescanFace}
          onDismiss={() => setIsDialogShown(false)}
        />
      )}
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isFaceScanned } from './scanDraft';
import type { Face } from '../../cube/types';
import { SCAN_ORDER } from '../../recognition/scanOrder';
import type { CubeDraft } from '../../stores/types';
import { colours, radii, spacing } from '../../theme';

type Props = { draft: CubeDraft; face: Face };

export function ScanProgress({ draft, face }: Props) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('scan.progress', { number: SCAN_ORDER.indexOf(face) + 1 })}
      aria-valuemin={0}
      aria-valuemax={SCAN_ORDER.length}
      aria-valuenow={draft.scanFaces.length}
      style={styles.row}
    >
      {SCAN_ORDER.map((step) => (
        <View
          key={step}
          style={[
            styles.step,
            isFaceScanned(draft, step) && styles.scanned,
            step === face && styles.current,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  step: { flex: 1, height: 5, borderRadius: radii.pill, backgroundColor: colours.fillStrong },
  scanned: { backgroundColor: colours.accent },
  current: { backgroundColor: colours.text },
});

import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ColourSwatch } from '../../components/ColourSwatch';
import type { Colour } from '../../cube/types';

type Props = { colour: Colour; text: string };

export function ColourLabel({ colour, text }: Props) {
  return (
    <View style={styles.row}>
      <ColourSwatch colour={colour} width={14} />
      <AppText variant="label" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  text: { flexShrink: 1 },
});

import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { spacing } from '../theme';

export function SectionHeading({ title }: { title: string }) {
  return (
    <AppText variant="overline" colour="textMuted" role="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.lg, marginBottom: spacing.sm },
});

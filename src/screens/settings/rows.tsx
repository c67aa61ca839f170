import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { colours, sizes, spacing } from '../../theme';

type RowProps = Omit<ComponentProps<typeof Touchable>, 'label' | 'children'> & {
  title: string;
  /** Read after `title` by screen readers. */
  valueText?: string;
  /** Follows `title`, or wraps below it when the row is too narrow. */
  detail?: ReactNode;
  accessory?: ReactNode;
  isDestructive?: boolean;
};

export function Row({ title, valueText, detail, accessory, isDestructive, ...rest }: RowProps) {
  const label = valueText === undefined ? title : `${title}, ${valueText}`;
  return (
    <Touchable label={label} style={styles.row} {...rest}>
      <View style={styles.content}>
        <AppText
          variant={isDestructive ? 'strong' : 'body'}
          colour={isDestructive ? 'errorText' : 'text'}
          style={styles.title}
        >
          {title}
        </AppText>
        {detail}
      </View>
      {accessory}
    </Touchable>
  );
}

export function LinkRow(props: Pick<RowProps, 'title' | 'valueText' | 'detail' | 'onPress'>) {
  const chevron = <ChevronRight size={sizes.smallIcon} color={colours.textMuted} />;
  return <Row accessory={chevron} {...props} />;
}

type RadioRowProps = Pick<RowProps, 'title' | 'detail' | 'onPress'> & { isSelected: boolean };

export function RadioRow({ isSelected, ...rest }: RadioRowProps) {
  const checkMark = (
    <View style={styles.checkMark}>
      {isSelected && <Check size={sizes.icon} color={colours.accentBright} />}
    </View>
  );
  return <Row role="radio" aria-checked={isSelected} accessory={checkMark} {...rest} />;
}

type SwitchRowProps = { title: string; value: boolean; onChange: (value: boolean) => void };

const SWITCH_COLOURS = {
  trackColor: { false: colours.fillStrong, true: colours.accent },
  ios_backgroundColor: colours.fillStrong,
  thumbColor: colours.text,
  activeThumbColor: colours.text,
};

/** The whole row is the control, so the switch itself takes no touches and no focus. */
export function SwitchRow({ title, value, onChange }: SwitchRowProps) {
  return (
    <Row
      role="switch"
      title={title}
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View aria-hidden style={styles.switch}>
          <Switch value={value} {...SWITCH_COLOURS} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  checkMark: { width: sizes.icon },
  switch: { pointerEvents: 'none' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MarkSpec } from '@/constants/services';
import { colors, radii, space, type ColorName } from '@/constants/theme';
import { Icon } from './icon';
import { Inline } from './layout';
import { Mark } from './mark';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props {
  title: string;
  subtitle?: string;
  mark?: MarkSpec;
  /** Drawn in place of a mark. */
  leading?: ReactNode;
  badge?: ReactNode;
  value?: string;
  valueColor?: ColorName;
  subvalue?: string;
  /** A control of its own, such as a link or a toggle. A row that has one takes no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Given either way, it makes the row one option of a radio group. */
  selected?: boolean;
}

/** The one list row: activity, plans, settings and staff lists. */
export function Row({
  title,
  subtitle,
  mark,
  leading,
  badge,
  value,
  valueColor,
  subvalue,
  trailing,
  onPress,
  selected,
}: Props): ReactNode {
  const isOption = selected !== undefined;
  const content = (
    <>
      {mark ? <Mark spec={mark} /> : leading}
      <View style={styles.words}>
        <Inline wrap>
          <Text variant="strong">{title}</Text>
          {badge}
        </Inline>
        {!!subtitle && (
          <Text variant="small" color="secondary">
            {subtitle}
          </Text>
        )}
      </View>
      {!!value && (
        <View style={styles.values}>
          <Text variant="strong" color={valueColor}>
            {value}
          </Text>
          {!!subvalue && (
            <Text variant="small" color="secondary">
              {subvalue}
            </Text>
          )}
        </View>
      )}
      {trailing}
      {onPress && !value && !isOption && <Icon name="chevron-forward" color={colors.muted} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      role={isOption ? 'radio' : 'button'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.row, selected && styles.selected]}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 62,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.row,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  words: { flex: 1, gap: 2 },
  values: { alignItems: 'flex-end', gap: 2 },
});

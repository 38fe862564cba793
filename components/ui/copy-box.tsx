import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space, type TextVariant } from '@/constants/theme';
import { Icon } from './icon';
import { Stack } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props {
  label: string;
  /** As people read it. What `onCopy` copies may be barer. */
  value: string;
  onCopy: () => void;
  variant?: TextVariant;
}

/** A value that is meant to be taken elsewhere. The whole box copies. */
export function CopyBox({ label, value, onCopy, variant = 'heading' }: Props): ReactNode {
  return (
    <Tappable aria-label={`Copy ${label} ${value}`} onPress={() => onCopy()} style={styles.box}>
      <Stack gap="xs" fill>
        <Text variant="label">{label}</Text>
        <Text variant={variant}>{value}</Text>
      </Stack>
      <Icon name="copy-outline" color={colors.accent} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.gutter,
    backgroundColor: colors.field,
    borderRadius: radii.box,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { Tappable } from './tappable';
import { Text } from './text';

interface Props {
  label: string;
  hideLabel?: boolean;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch whose label is part of its target. */
export function Toggle({ label, hideLabel, value, onChange, disabled }: Props): ReactNode {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.toggle}
    >
      {!hideLabel && (
        <Text variant="smallStrong" color="secondary">
          {label}
        </Text>
      )}
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  track: { width: 40, padding: 3, borderRadius: radii.round, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 18, height: 18, borderRadius: radii.round, backgroundColor: colors.secondary },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onAccent },
});

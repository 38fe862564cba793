import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, tones } from '@/constants/theme';
import { Button } from './button';
import { Inline } from './layout';
import { Text } from './text';

export function TestMoneyStrip(): ReactNode {
  return (
    <View style={styles.testMoney}>
      <Text variant="tiny" color="notice" centered>
        Test money · nothing here is real
      </Text>
    </View>
  );
}

export function OfflineStrip({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Inline role="alert" spread gap="md" style={styles.offline}>
      <Text variant="small" color="accent">
        You are offline, so buying is paused. Out of data? Dial *312#.
      </Text>
      <View>
        <Button kind="link" title="Retry" onPress={onRetry} />
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  testMoney: { backgroundColor: tones.notice.fill, padding: space.xs },
  offline: { backgroundColor: tones.accent.fill, paddingHorizontal: space.gutter },
});

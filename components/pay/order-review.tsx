import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Facts, type Fact } from '@/components/ui/facts';
import { Box, Inline } from '@/components/ui/layout';
import { Mark } from '@/components/ui/mark';
import { Text } from '@/components/ui/text';
import type { MarkSpec } from '@/constants/services';
import { radii, space, tones } from '@/constants/theme';

interface Props {
  mark: MarkSpec;
  recipient: string;
  caption: string;
  facts: Fact[];
  warnings: (string | undefined)[];
}

/** Tighter than our other rows and banners, so that it all shows above the PIN pad on a small phone. */
export function OrderReview({ mark, recipient, caption, facts, warnings }: Props): ReactNode {
  const warning = warnings.filter(Boolean).join(' ');
  return (
    <>
      <Inline gap="md">
        <Mark spec={mark} size={44} />
        <View style={styles.words}>
          <Text variant="key">{recipient}</Text>
          <Text variant="small" color="secondary" numberOfLines={2}>
            {caption}
          </Text>
        </View>
      </Inline>
      {!!warning && (
        <Text variant="small" color="accent" role="alert" style={styles.warning}>
          {warning}
        </Text>
      )}
      <Box gap="xs" style={styles.facts}>
        {facts.map((fact) => !!fact.value && <Facts key={fact.label} facts={[fact]} />)}
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  warning: {
    backgroundColor: tones.accent.fill,
    borderRadius: radii.field,
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  facts: { padding: space.md, paddingVertical: space.sm, marginBottom: space.sm },
});

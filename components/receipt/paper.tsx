import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';

/** The part of a receipt that is shared. It has its own ground and margins, so the picture is opaque and whole. */
export function Paper({ ref, children }: { ref: Ref<View>; children: ReactNode }): ReactNode {
  return (
    <View ref={ref} collapsable={false} testID="receipt-paper" style={styles.paper}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    gap: space.md,
    backgroundColor: colors.page,
    marginHorizontal: -space.gutter,
    marginBottom: -space.gutter,
    paddingHorizontal: space.gutter,
    paddingBottom: space.gutter,
  },
});

import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Shares all of `view`, on screen or not. It needs its own background, and `collapsable={false}` for Android. */
export async function shareImage(view: View, name: string): Promise<void> {
  const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // iOS gives a bare path, and sharing takes only a URL.
  const url = path.startsWith('file:') ? path : `file://${path}`;
  await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: name });
}

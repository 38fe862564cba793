import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page, type PageProps } from '@/components/ui/page';

/** A Page that knows its place: Back where there is a way back, and clear of the home bar. */
export function Screen(props: PageProps): ReactNode {
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const [hasWayBack] = useState(() => !isTab && navigation.canGoBack());
  return (
    <Page
      onBack={hasWayBack ? () => navigation.goBack() : undefined}
      bottomInset={isTab ? 0 : bottom}
      {...props}
    />
  );
}

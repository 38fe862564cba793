import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Every screen's name and parameters. Each folder's screens.ts adds its own. */
export interface Routes {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
}

export type TabRoutes = {
  Home: undefined;
  Transactions: undefined;
  Support: { transactionId?: string } | undefined;
  Profile: undefined;
};

export type RouteList = { [Name in keyof Routes]: Routes[Name] };
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<RouteList, Name>;

export type ScreenGroup = {
  [Name in keyof Routes]?: {
    component: ComponentType<ScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
};

/** For a screen that is a Sheet over the one before it. Contained, so that it stays inside the app's own view. */
export const AS_SHEET: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RouteList {}
  }
}

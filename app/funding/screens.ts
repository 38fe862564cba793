import type { ScreenGroup } from '../routes';
import { DynamicFundingScreen } from './dynamic-funding';
import { FundWalletScreen } from './fund-wallet';
import { FundingAccountScreen } from './funding-account';

declare module '../routes' {
  interface Routes {
    FundingAccount: undefined;
    /** With a shortfall, it goes back by itself once that much has landed. */
    FundWallet: { shortfallKobo?: number } | undefined;
    DynamicFunding: { resumed?: boolean } | undefined;
  }
}

export const fundingScreens: ScreenGroup = {
  FundingAccount: { component: FundingAccountScreen },
  FundWallet: { component: FundWalletScreen },
  DynamicFunding: { component: DynamicFundingScreen },
};

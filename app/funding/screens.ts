import type { ScreenGroup } from '../routes';
import { FundingAccountScreen } from './funding-account';

declare module '../routes' {
  interface Routes {
    FundingAccount: undefined;
    /** With a shortfall, it goes back by itself once that much has landed. */
    FundWallet: { shortfallKobo?: number } | undefined;
  }
}

export const fundingScreens: ScreenGroup = {
  FundingAccount: { component: FundingAccountScreen },
  FundWallet: { component: FundingAccountScreen },
};

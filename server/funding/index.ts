import { StaticAccount } from '@/domain/api/funding';
import { Refusal } from '../http/refusal';
import { route } from '../http/route';
import type { Subject } from '../subject';
import { takeDeposit } from './deposits';
import { retryDueRequests } from './issuing';
import { fundingSummary } from './summary';

export const funding: Subject = {
  userRoutes: (app, ctx) => {
    app.get(
      '/funding-account',
      route('Gives the permanent account, or says why there is none', StaticAccount),
      async ({ caller }) => {
        const { account, no_account_reason } = await fundingSummary(ctx, caller.id);
        if (account) return account;
        throw new Refusal('no_funding_account', 'You have no account number yet.', {
          reason: no_account_reason,
        });
      },
    );
  },
  notices: { 'deposit.received': takeDeposit },
  jobs: (ctx) => ctx.jobs.every(1, 'issue accounts', () => retryDueRequests(ctx)),
};

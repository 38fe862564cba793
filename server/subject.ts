import type { Context } from './context';
import type { App } from './http/app';
import type { NoticeHandlers } from './providers/notices';

type Routes = (app: App, ctx: Context) => void;

/** What one folder of the server adds to the whole. Where a route is listed decides who may call it. */
export interface Subject {
  openRoutes?: Routes;
  /** These have `request.caller`. */
  userRoutes?: Routes;
  /** Served under /staff, to agents only. */
  staffRoutes?: Routes;
  notices?: NoticeHandlers;
  /** Registers background work with `ctx.jobs.every`. */
  jobs?: (ctx: Context) => void;
}

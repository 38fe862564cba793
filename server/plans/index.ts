import { z } from 'zod';
import { Plan, PlanQuery } from '@/domain/api/plans';
import { route } from '../http/route';
import type { Subject } from '../subject';
import { listPlans } from './catalogue';
import { syncPlans } from './sync';

export const plans: Subject = {
  userRoutes: (app, ctx) => {
    app.get(
      '/plans',
      route("Lists a service's plans, cheapest first", z.array(Plan), { querystring: PlanQuery }),
      ({ query }) => listPlans(ctx, query.service, query.network),
    );
  },
  notices: { 'plans.changed': syncPlans },
  jobs: (ctx) => ctx.jobs.every(15 * 60, 'sync plans', () => syncPlans(ctx)),
};

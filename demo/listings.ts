import { z } from 'zod';
import { NetworkName } from '@/domain/api/fields';
import { NETWORKS } from '@/domain/phone';
import type { Providers } from '@/domain/provider';
import { OK, type Part, type World } from './world';

const RANGE = [
  { size: '500MB', data_mb: 500, price: '250.00' },
  { size: '1GB', data_mb: 1024, price: '450.00' },
  { size: '2GB', data_mb: 2048, price: '1,000.00' },
];

const rangeOf = (network: string) =>
  RANGE.map(({ size, ...plan }) => ({
    ...plan,
    code: `${network}-${size}-30`,
    name: `${size} 30 days`,
    validity_days: 30,
  }));

/** What the biller sells. */
export function createListings(world: World): Part<Pick<Providers['biller'], 'list_plans'>> {
  const replaced = world.memory.shelf<unknown[]>('data listings');
  return {
    serves: {
      list_plans: async ({ service }) => ({
        listings:
          service === 'data'
            ? NETWORKS.map((operator) => ({ operator, plans: replaced.get(operator) ?? rangeOf(operator) }))
            : [],
      }),
    },
    routes: (app) => {
      const schema = { params: z.object({ network: NetworkName }), body: z.array(z.unknown()) };
      app.put('/listings/:network', { schema, bodyLimit: 4 * 1024 * 1024 }, async ({ params, body }) => {
        replaced.set(params.network, body);
        await world.notices.send('plans.changed', {});
        return OK;
      });
    },
  };
}

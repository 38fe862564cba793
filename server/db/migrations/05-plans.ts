import type { Plan } from '@/domain/api/plans';

export const plans = `
create table plans (
  service text not null,
  network_or_country text not null,
  code text not null,
  name text not null,
  cost_kobo bigint not null check (cost_kobo > 0),
  validity_days int,
  data_mb int,
  night_mb int,
  family text,
  restriction text,
  apps text,
  primary key (service, network_or_country, code)
);
`;

declare module '../tables' {
  interface Tables {
    /** `cost_kobo` is the vendor's price; the markup is added on reading. */
    plans: Omit<Plan, 'price_kobo'> & { cost_kobo: number };
  }
}

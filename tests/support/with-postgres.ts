// Runs a command with TEST_DATABASE_URL set to a scratch PostgreSQL server.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres-cluster';

void startPostgres({ fsync: 'off', max_connections: 300 }).then((postgres) => {
  const [command, ...args] = process.argv.slice(2);
  const { status } = spawnSync(command, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  });
  postgres.stop();
  process.exit(status ?? 1);
});

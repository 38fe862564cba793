import { join } from 'node:path';
import { Command } from 'commander';
import { readSettings, SetupError } from '@/server/config';
import { Refusal } from '@/server/http/refusal';
import { serve } from './serve';

function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  const stop = () => void (closing ??= close().then(() => process.exit(0)));
  process.on('SIGINT', stop).on('SIGTERM', stop);
}

const program = new Command('airtime-wallet').description(
  'Settings come from the environment; see docs/settings.md.',
);

program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app, with the stand-in unless WALLET_MODE=live')
  .action(async () => {
    const settings = readSettings(process.env);
    const server = await serve(settings, { webRoot: join(__dirname, 'web') });
    closeOnSignal(server.close);
    console.log(`Airtime Wallet is at ${server.url}`);
    if (settings.WALLET_MODE === 'stand-in')
      console.log(`Test money only. The stand-in's controls: ${server.url}/sandbox`);
  });

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  const isPlain = error instanceof SetupError || error instanceof Refusal || error.syscall !== undefined;
  console.error(isPlain ? error.message : error);
  process.exit(1);
});

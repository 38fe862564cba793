import { providerContracts, type Providers } from '@/domain/provider';
import type { Contract } from '@/domain/provider/operation';
import { Misbehaviour, type SandboxApp } from './world';

type Calls = Record<string, Record<string, (input: unknown) => Promise<unknown>>>;

/** Serves an implementation as the provider contract's HTTP routes. */
export function serveContract(app: SandboxApp, providers: Providers, key: string): void {
  const unanswered = new Set<NodeJS.WritableStream & { destroy(): void }>();
  app.addHook('preClose', async () => unanswered.forEach((connection) => connection.destroy()));

  for (const [provider, contract] of Object.entries<Contract>(providerContracts)) {
    for (const [name, operation] of Object.entries(contract)) {
      const options = { schema: { body: operation.input } };
      app.post(`/provider/${provider}/${name}`, options, async (request, reply) => {
        if (request.headers.authorization !== `Bearer ${key}`) {
          return reply.status(401).send({ code: 'unauthorized', message: 'The provider key is wrong.' });
        }
        try {
          return await (providers as unknown as Calls)[provider]?.[name]?.(request.body);
        } catch (error) {
          if (!(error instanceof Misbehaviour)) throw error;
          if (error.how === 'error_page')
            return reply.status(502).type('text/html').send('<h1>502 Bad Gateway</h1>');
          reply.hijack();
          if (error.how === 'drop_connection') return void reply.raw.destroy();
          unanswered.add(reply.raw.once('close', () => unanswered.delete(reply.raw)));
        }
      });
    }
  }
}

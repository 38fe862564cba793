import type { RefusalBody } from '@/domain/api/fields';

/** The server said no: nothing was made and nothing was taken. */
export class Refused extends Error {
  readonly code: string;

  constructor(readonly body: RefusalBody) {
    super(body.message);
    this.code = body.code;
  }
}

/** No usable answer came, so the request may or may not have been carried out. */
export class Unanswered extends Error {}

export const isRefusal = (error: unknown, code?: string): error is Refused =>
  error instanceof Refused && (code === undefined || error.code === code);

import { useEffect, useReducer } from 'react';
import { serverNow, useServerFacts } from '@/lib/server-facts';

/** Whole seconds left by the server's clock, ticking down to 0. */
export function useSecondsUntil(instant: string | null | undefined): number {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  // Draws again when the server's time is heard anew.
  useServerFacts((facts) => facts.aheadMs);
  const seconds = instant ? Math.max(0, Math.ceil((Date.parse(instant) - serverNow().getTime()) / 1000)) : 0;
  const isRunning = seconds > 0;
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(redraw, 1000);
    return () => clearInterval(timer);
  }, [isRunning]);
  return seconds;
}

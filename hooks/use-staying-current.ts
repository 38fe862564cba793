import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { useConnection } from '@/lib/connection';
import { useForeground } from '@/lib/device/foreground';
import { catchUp } from '@/lib/home';
import { queryClient } from '@/lib/queries';
import { useSession } from '@/lib/session/store';

const OFFLINE_RETRY_MS = 15_000;

/** Asks the server on opening, on signing in or out, on returning to the front, and until it answers. */
export function useStayingCurrent(): void {
  const userId = useSession((state) => state.session?.user_id);
  const offline = useConnection((state) => state.offline);
  const inFront = useForeground();

  useEffect(() => {
    if (inFront) void catchUp();
  }, [inFront, userId]);

  useEffect(() => {
    if (!inFront || !offline) return;
    const timer = setInterval(catchUp, OFFLINE_RETRY_MS);
    return () => clearInterval(timer);
  }, [inFront, offline]);

  useEffect(() => {
    // The system's word is only a reason to ask: our own request decides.
    const hint = addNetworkStateListener(() => useForeground.getState() && void catchUp());
    const stopFollowing = useConnection.subscribe((now, before) => {
      const isBack = before.offline && !now.offline;
      if (isBack)
        void queryClient.refetchQueries({
          type: 'active',
          predicate: (query) => query.state.status === 'error',
        });
    });
    return () => {
      hint.remove();
      stopFollowing();
    };
  }, []);
}

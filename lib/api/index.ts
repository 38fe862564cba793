import { buildSettings } from '../config';
import { useConnection } from '../connection';
import { forgetSession, keepTokens, useSession } from '../session/store';
import { createApiClient } from './client';

export const api = createApiClient({
  baseUrl: buildSettings.apiUrl,
  session: () => useSession.getState().session,
  onRefreshed: keepTokens,
  onSessionEnded: forgetSession,
  onReachable: (reachable) => useConnection.setState({ offline: !reachable }),
});

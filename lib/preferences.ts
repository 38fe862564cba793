import { storedState } from './stored';

export const usePreferences = storedState('user', 'preferences', { balanceHidden: false });

import { create } from 'zustand';

/** Our own last request decides whether we are offline. */
export const useConnection = create(() => ({ offline: false }));

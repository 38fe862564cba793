import type { reminders as nativeReminders } from './reminders';

/** A closed tab can't remind anyone. */
export const reminders: typeof nativeReminders = {
  available: false,
  set: async () => 'denied',
  cancel: async () => undefined,
  cancelAll: async () => undefined,
};

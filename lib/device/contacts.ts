import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';

export interface PickedContact {
  name: string;
  /** As they are written in the address book. */
  numbers: string[];
}

/** The system's contact picker, or null where there is none. */
export const pickContact: (() => Promise<PickedContact | 'cancelled' | 'denied'>) | null = async () => {
  // iOS hands over the one picked contact without asking; Android needs leave to read it.
  if (Platform.OS === 'android' && !(await requestPermissionsAsync()).granted) return 'denied';
  const contact = await presentContactPickerAsync();
  if (!contact) return 'cancelled';
  return {
    name: contact.name || [contact.firstName, contact.lastName].filter(Boolean).join(' '),
    numbers: (contact.phoneNumbers ?? []).flatMap(({ number, digits }) => number ?? digits ?? []),
  };
};

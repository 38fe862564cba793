import type { pickContact as nativePickContact } from './contacts';

interface ContactPicker {
  select(fields: string[]): Promise<{ name?: string[]; tel?: string[] }[]>;
}

/** Only Chrome on Android has the Contact Picker API. */
const picker = (navigator as { contacts?: ContactPicker }).contacts;

export const pickContact: typeof nativePickContact = picker
  ? async () => {
      const [contact] = await picker.select(['name', 'tel']);
      return contact ? { name: contact.name?.[0] ?? '', numbers: contact.tel ?? [] } : 'cancelled';
    }
  : null;

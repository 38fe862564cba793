import { setStringAsync } from 'expo-clipboard';
import { showToast } from '../toast';

/** `what` names it in the toast: "Account number copied". */
export async function copyText(what: string, text: string): Promise<void> {
  showToast((await setStringAsync(text)) ? `${what} copied` : "Couldn't copy. Try again.");
}

import { Share } from 'react-native';
import { copyText } from './clipboard';

/** Opens the share sheet. Where there is none, as in most desktop browsers, it copies instead. */
export async function shareText(what: string, message: string): Promise<void> {
  await Share.share({ message }).catch((error: Error) =>
    // A browser reports a sheet that the user closed as an error.
    error.name === 'AbortError' ? undefined : copyText(what, message),
  );
}

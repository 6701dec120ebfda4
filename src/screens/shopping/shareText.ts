import { Share } from 'react-native';

/** Opens the system share sheet. Closing the sheet also counts as `presented`. */
export async function shareText(message: string): Promise<'presented' | 'copied' | 'failed'> {
  try {
    await Share.share({ message });
    return 'presented';
  } catch {
    return 'failed';
  }
}

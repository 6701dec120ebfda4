import { setStringAsync } from 'expo-clipboard';

/** Opens the browser's share sheet, or copies `message` in a browser that has none. */
export async function shareText(message: string): Promise<'presented' | 'copied' | 'failed'> {
  if (!navigator.share) return (await setStringAsync(message)) ? 'copied' : 'failed';
  try {
    await navigator.share({ text: message });
    return 'presented';
  } catch (error) {
    // Closing the sheet rejects with an AbortError.
    return error instanceof DOMException && error.name === 'AbortError' ? 'presented' : 'failed';
  }
}

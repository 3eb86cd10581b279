import type { AlertType } from '@liftline/domain';
import { TONE_ASSETS } from '@/adapters/audio';

export async function playBrowserTone(type: AlertType): Promise<void> {
  // In a browser an asset is its URL, and play() rejects until the page has been clicked.
  await new Audio(String(TONE_ASSETS[type])).play().catch(() => undefined);
}

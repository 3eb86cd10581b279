import type { AlertType } from '@liftline/domain';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import messageTone from '../../assets/sounds/message.wav';
import newRequestTone from '../../assets/sounds/new_request.wav';
import statusChangeTone from '../../assets/sounds/status_change.wav';

export const TONE_ASSETS: Record<AlertType, number> = {
  new_request: newRequestTone,
  status_change: statusChangeTone,
  message: messageTone,
};

let currentPlayer: AudioPlayer | undefined;

export async function playTone(type: AlertType): Promise<void> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
  currentPlayer?.pause();
  // remove() only unregisters the player; release() frees its native resources.
  currentPlayer?.remove();
  currentPlayer?.release();
  currentPlayer = createAudioPlayer(TONE_ASSETS[type]);
  currentPlayer.play();
}

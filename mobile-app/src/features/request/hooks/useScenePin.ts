import { useApi } from '@/providers/userScope';
import type { Pin } from '@/store/draftStore';
import { useRequestFormContext } from './useRequestForm';

/** Swaps the notes of the previous saved place for those of the next, and keeps what was typed. */
function replacePlaceNotes(lzNotes: string, previousNotes = '', nextNotes = ''): string {
  return [nextNotes, lzNotes.replace(previousNotes, '').trim()].filter(Boolean).join('\n');
}

/** Returns the function that moves the scene's pin and updates what depends on it. */
export function useScenePin(): (pin: Pin) => void {
  const api = useApi();
  const { getValues, setValue } = useRequestFormContext();

  async function fillAddress(pin: Pin) {
    const { address } = await api.places.reverseGeocode(pin);
    const { pin: currentPin, isAddressTyped } = getValues();
    if (address && !isAddressTyped && currentPin?.lat === pin.lat && currentPin.lng === pin.lng) {
      setValue('address', address);
    }
  }

  return (pin) => {
    const { pin: previousPin, scene, isAddressTyped } = getValues();
    setValue(
      'scene.lzNotes',
      replacePlaceNotes(scene.lzNotes, previousPin?.place?.notes, pin.place?.notes),
    );
    setValue('pin', pin, { shouldDirty: true });
    if (isAddressTyped) {
      return;
    }
    setValue('address', pin.place?.address ?? '');
    if (!pin.place?.address) {
      // If geocoding fails, the pin keeps its coordinates and the address can be typed.
      fillAddress(pin).catch(() => undefined);
    }
  };
}

import { getDistanceMeters } from '@liftline/domain';
import { useApi } from '@/providers/userScope';
import type { Pin } from '@/store/draftStore';
import { replacePlaceNotes } from '../requestValues';
import { useRequestFormContext } from './useRequestForm';

const SAME_ADDRESS_METERS = 500;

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
    const { pin: previousPin, scene, isAddressTyped, sentPin } = getValues();
    setValue(
      'scene.lzNotes',
      replacePlaceNotes(scene.lzNotes, previousPin?.place?.notes, pin.place?.notes),
    );
    setValue('pin', pin, { shouldDirty: true });
    if (isAddressTyped || (sentPin && getDistanceMeters(sentPin, pin) <= SAME_ADDRESS_METERS)) {
      return;
    }
    setValue('sentPin', undefined);
    setValue('address', pin.place?.address ?? '');
    if (!pin.place?.address) {
      // If geocoding fails, the pin keeps its coordinates and the address can be typed.
      fillAddress(pin).catch(() => undefined);
    }
  };
}

import { getDistanceMeters, METERS_PER_MILE, type Coordinates } from '@liftline/domain';
import { useConfirmation } from '@/providers/DialogHost';
import { formatMiles } from '@/utils/formatText';
import { useBasePosition } from './useBasePosition';

const MAX_UNCONFIRMED_DISTANCE_METERS = 300 * METERS_PER_MILE;

/** Returns a function that resolves to true if the pin is near the base or the user confirms it. */
export function useDistantPinConfirmation(): (pin: Coordinates) => Promise<boolean> {
  const basePosition = useBasePosition();
  const requestConfirmation = useConfirmation();
  return async (pin) => {
    const distanceMeters = getDistanceMeters(basePosition, pin);
    return (
      distanceMeters <= MAX_UNCONFIRMED_DISTANCE_METERS ||
      requestConfirmation({
        title: 'Is this the right place?',
        message: `It is ${formatMiles(distanceMeters)} from your base.`,
        confirmLabel: 'Yes, use it',
      })
    );
  };
}

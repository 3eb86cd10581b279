import { useMutation } from '@tanstack/react-query';
import pTimeout from 'p-timeout';
import { useAdapters } from '@/providers/appScope';

const LOCATION_TIMEOUT_MS = 10_000;

/** Asks for the phone's position. The result is null if location is not permitted. */
export function useLocationRequest() {
  const { location } = useAdapters();
  return useMutation({
    mutationFn: async () =>
      (await location.requestPermission())
        ? pTimeout(location.getCurrentPosition(), { milliseconds: LOCATION_TIMEOUT_MS })
        : null,
  });
}

import type { Coordinates } from '@liftline/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useThrottledCallback } from 'use-debounce';
import { useAdapters } from '@/providers/appScope';
import { useApi } from '@/providers/userScope';

const REPORT_INTERVAL_MS = 5000;

export function usePositionReport(aircraftId: string, onSuccess?: () => void) {
  const api = useApi();
  return useMutation({
    mutationFn: (coordinates: Coordinates) => api.aircraft.reportPosition(aircraftId, coordinates),
    onSuccess,
  });
}

/** Reports the phone's position as the aircraft's for as long as `isSharing` is true. */
export function usePositionSharing(
  aircraftId: string,
  isSharing: boolean,
  onUnavailable: () => void,
): { hasLastReportFailed: boolean } {
  const [hasLastReportFailed, setHasLastReportFailed] = useState(false);
  const { location } = useAdapters();
  const api = useApi();
  const reportPosition = useThrottledCallback(
    (position: Coordinates) =>
      void api.aircraft.reportPosition(aircraftId, position).then(
        () => setHasLastReportFailed(false),
        () => setHasLastReportFailed(true),
      ),
    REPORT_INTERVAL_MS,
    { trailing: false },
  );
  const handleUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    if (!isSharing) {
      return;
    }
    const subscription = location
      .watchPosition((position) => reportPosition(position))
      .catch(() => handleUnavailable());
    return () => void subscription.then((unsubscribe) => unsubscribe?.());
  }, [isSharing, location, reportPosition]);

  return { hasLastReportFailed };
}

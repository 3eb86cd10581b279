import type { Coordinates } from '@liftline/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Notice } from '@/components/feedback/Notice';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { useAdapters } from '@/providers/appScope';
import type { Pin } from '@/store/draftStore';
import { playSelectionHaptic } from '@/utils/haptics';
import { useBasePosition } from '../hooks/useBasePosition';
import { useDistantPinConfirmation } from '../hooks/useDistantPinConfirmation';
import { useLocationRequest } from '../hooks/useLocationRequest';
import { LocationSearchPanel } from './LocationSearchPanel';
import { MapFrame } from './MapFrame';
import { PinSummary } from './PinSummary';

interface PinPickerProps {
  header: ReactNode;
  pin: Pin | null;
  onPinChange: (pin: Pin) => void;
  confirmLabel: string;
  onConfirm: (pin: Pin) => void;
  suggestsLandingZones?: boolean;
  /** Fields shown between the pin's coordinates and the confirm button. */
  children?: ReactNode;
}

/** A full screen for setting one pin: by search, coordinates, long press, drag or the phone's position. */
export function PinPicker({
  header,
  pin,
  onPinChange,
  confirmLabel,
  onConfirm,
  suggestsLandingZones = false,
  children,
}: PinPickerProps) {
  const { MapView } = useAdapters();
  const basePosition = useBasePosition();
  const confirmDistantPin = useDistantPinConfirmation();
  // The opening request only centers the map. Its result never becomes a pin.
  const { data: openingPosition, mutate: requestOpeningPosition } = useLocationRequest();
  const locationRequest = useLocationRequest();
  const [cameraTarget, setCameraTarget] = useState<Coordinates | null>(pin);
  const [isSatellite, setIsSatellite] = useState(false);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const isTypingSearch = useKeyboardState((keyboard) => keyboard.isVisible) && isSearchFocused;
  const origin = openingPosition ?? basePosition;

  useEffect(() => requestOpeningPosition(), [requestOpeningPosition]);

  /** A pin set on the visible map leaves the camera where the user put it. */
  function setPin(nextPin: Pin, nextCameraTarget: Coordinates = cameraTarget ?? origin) {
    // A slow "Use my location" must not replace a pin that was set meanwhile.
    locationRequest.reset();
    playSelectionHaptic();
    setCameraTarget(nextCameraTarget);
    onPinChange(nextPin);
  }

  function setPinAtPhone() {
    locationRequest.mutate(undefined, {
      onSuccess: (position) => position && setPin(position, position),
    });
  }

  async function confirmPin() {
    if (pin && (await confirmDistantPin(pin))) {
      onConfirm(pin);
    }
  }

  const footer = (
    <>
      {locationRequest.isError && (
        <Notice
          tone="warning"
          message="Couldn’t get your location in time. Try again, or search."
        />
      )}
      {locationRequest.data === null && (
        <Notice
          tone="warning"
          message="Location is off for Liftline. Allow it in your phone’s settings, or search."
        />
      )}
      <PinSummary pin={pin} />
      {children}
      <Button label={confirmLabel} isDisabled={!pin} onPress={() => void confirmPin()} />
    </>
  );

  // With the keyboard open, the search results need the space of the footer and the buttons.
  return (
    <Screen header={header} footer={!isTypingSearch && footer} isScrollable={false}>
      <MapFrame
        map={
          <MapView
            focus={[cameraTarget ?? origin]}
            markers={
              pin ? [{ kind: 'pin', coordinates: pin, label: 'Pin', onDragEnd: setPin }] : []
            }
            isSatellite={isSatellite}
            onLongPress={setPin}
          />
        }
        isSatellite={isSatellite}
        onSatelliteChange={setIsSatellite}
        areButtonsHidden={isTypingSearch}
        panel={
          <LocationSearchPanel
            origin={origin}
            showsNearbyZones={suggestsLandingZones && (!pin || isTypingSearch)}
            onFocusChange={setIsSearchFocused}
            onSelect={(selectedPin) => setPin(selectedPin, selectedPin)}
          />
        }
        action={
          <Button
            isCompact
            variant="outline"
            icon="locate"
            label="Use my location"
            isLoading={locationRequest.isPending}
            onPress={setPinAtPhone}
          />
        }
      />
    </Screen>
  );
}

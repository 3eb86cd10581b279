import { getVehicleLabel, type AircraftOffer, type TransportMode } from '@liftline/domain';
import { useState } from 'react';
import { OptionCard } from '@/components/composite/OptionCard';
import { Column, Row } from '@/components/layout/Flex';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { TextButton } from '@/components/ui/TextButton';
import { formatTravelDistance, joinParts } from '@/utils/formatText';
import { formatMinutes } from '@/utils/formatTime';

interface AircraftChoiceProps {
  mode: TransportMode;
  offers: AircraftOffer[];
  selectedOffer: AircraftOffer | undefined;
  onSelect: (offer: AircraftOffer) => void;
}

const COLLAPSED_OFFER_COUNT = 3;

function describeOffer({ aircraft, distanceMeters, suggestedEtaMinutes }: AircraftOffer): string {
  if (aircraft.incidentId) {
    return joinParts('Assigned now', aircraft.base);
  }
  return joinParts(
    aircraft.base,
    distanceMeters !== null && formatTravelDistance(distanceMeters, aircraft.mode),
    suggestedEtaMinutes !== null && `about ${formatMinutes(suggestedEtaMinutes)}`,
  );
}

export function AircraftChoice({ mode, offers, selectedOffer, onSelect }: AircraftChoiceProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const vehicleLabel = getVehicleLabel(mode);
  const visibleOffers = offers.filter(
    (offer, index) => isExpanded || index < COLLAPSED_OFFER_COUNT || offer === selectedOffer,
  );

  return (
    <>
      <SectionLabel>{vehicleLabel}</SectionLabel>
      <Column role="radiogroup" aria-label={vehicleLabel}>
        {visibleOffers.map((offer) => (
          <OptionCard
            key={offer.aircraft.id}
            icon={mode}
            title={offer.aircraft.tailNumber}
            subtitle={describeOffer(offer)}
            isSelected={offer === selectedOffer}
            onSelect={() => onSelect(offer)}
          />
        ))}
      </Column>
      {visibleOffers.length < offers.length && (
        <Row justify="center">
          <TextButton label={`Show all ${offers.length}`} onPress={() => setIsExpanded(true)} />
        </Row>
      )}
    </>
  );
}

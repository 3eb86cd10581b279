import {
  formatDegreesMinutes,
  type PlaceImportResult,
  type PlaceKind,
  type SkippedRow,
} from '@liftline/domain';
import { useState } from 'react';
import { LabeledValues } from '@/components/composite/LabeledValues';
import { TitledCard } from '@/components/composite/TitledCard';
import { Column, Row } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { TextButton } from '@/components/ui/TextButton';
import { formatCount } from '@/utils/formatText';
import { formatPlaceCount } from '../countText';

interface ImportPreviewProps {
  kind: PlaceKind;
  result: PlaceImportResult;
  onEditColumns: () => void;
}

const SKIPPED_ROWS_PER_PAGE = 100;

function SkippedRows({ rows }: { rows: SkippedRow[] }) {
  const [visibleCount, setVisibleCount] = useState(SKIPPED_ROWS_PER_PAGE);
  return (
    <TitledCard icon="play-skip-forward" title={`${formatCount(rows.length, 'row')} skipped`}>
      {rows.slice(0, visibleCount).map(({ lineNumber, reason }) => (
        <AppText key={lineNumber} color="secondaryText">
          <AppText variant="bodyStrong">Line {lineNumber}: </AppText>
          {reason}
        </AppText>
      ))}
      {visibleCount < rows.length && (
        <Row justify="center">
          <TextButton
            label="Show more"
            onPress={() => setVisibleCount(visibleCount + SKIPPED_ROWS_PER_PAGE)}
          />
        </Row>
      )}
    </TitledCard>
  );
}

export function ImportPreview({ kind, result, onEditColumns }: ImportPreviewProps) {
  const { importedCount, sampleRows, skippedRows, columns } = result;
  return (
    <>
      <TitledCard icon={kind} title={`${formatPlaceCount(importedCount, kind)} to import`}>
        {sampleRows.map((place, index) => (
          <Column key={index} gap="none">
            <AppText variant="bodyStrong">{place.name}</AppText>
            <AppText variant="secondary">{formatDegreesMinutes(place)}</AppText>
          </Column>
        ))}
        {importedCount > sampleRows.length && (
          <AppText variant="secondary">
            and {formatCount(importedCount - sampleRows.length, 'more', 'more')}
          </AppText>
        )}
        {importedCount === 0 && <AppText color="secondaryText">This file has nothing new.</AppText>}
      </TitledCard>
      <TitledCard icon="grid" title="Columns" onEdit={onEditColumns}>
        <LabeledValues
          values={{
            Name: columns.name,
            Address: columns.address ?? 'Not imported',
            Latitude: columns.lat,
            Longitude: columns.lng,
          }}
        />
      </TitledCard>
      {skippedRows.length > 0 && <SkippedRows rows={skippedRows} />}
    </>
  );
}

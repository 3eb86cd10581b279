import {
  INCIDENT_STATUSES,
  isFinalStatus,
  RECENT_INCIDENT_DAYS,
  STATUS_LABELS,
  type IncidentStatus,
} from '@liftline/domain';
import { useState } from 'react';
import { ScrollRow } from '@/components/layout/Flex';
import { QueryList } from '@/components/layout/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Chip } from '@/components/ui/Chip';
import { SearchField } from '@/components/ui/SearchField';
import { useSearchText } from '@/hooks/useSearchText';
import { IncidentCard } from '../components/IncidentCard';
import { useRecentIncidents } from '../hooks/useIncidentLists';

const FINAL_STATUSES_FIRST = [
  ...INCIDENT_STATUSES.filter(isFinalStatus),
  ...INCIDENT_STATUSES.filter((status) => !isFinalStatus(status)),
];

export function RecentScreen() {
  const [status, setStatus] = useState<IncidentStatus>();
  const { text, setText, searchText } = useSearchText();
  const incidentsQuery = useRecentIncidents({ status, q: searchText || undefined });

  const header = (
    <ScreenHeader title="Recent" subtitle={`Last ${RECENT_INCIDENT_DAYS} days`}>
      <SearchField
        label="Search by incident number"
        keyboardType="numbers-and-punctuation"
        value={text}
        onChangeText={setText}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header} isScrollable={false}>
      <QueryList
        query={incidentsQuery}
        header={
          <ScrollRow>
            <Chip
              role="radio"
              label="All"
              isSelected={!status}
              onPress={() => setStatus(undefined)}
            />
            {FINAL_STATUSES_FIRST.map((option) => (
              <Chip
                key={option}
                role="radio"
                label={STATUS_LABELS[option]}
                isSelected={option === status}
                onPress={() => setStatus(option)}
              />
            ))}
          </ScrollRow>
        }
        empty={
          status || searchText
            ? {
                icon: 'search',
                title: 'No matching incidents',
                message: 'Try another number or status.',
              }
            : {
                icon: 'time',
                title: 'No recent incidents',
                message: 'Come back here to reopen an incident after it closes.',
              }
        }
        renderItem={(incident) => <IncidentCard incident={incident} />}
      />
    </Screen>
  );
}

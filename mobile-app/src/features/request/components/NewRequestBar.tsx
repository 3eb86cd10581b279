import { formatTypeAndMode } from '@liftline/domain';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { Column, Row } from '@/components/layout/Flex';
import { MaxFontScaleContext } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useBasePlaces } from '@/features/location/hooks/usePlaceSearch';
import { useClock } from '@/hooks/useClock';
import { useAppNavigation } from '@/navigation/routes';
import { useSession } from '@/providers/userScope';
import type { Draft } from '@/store/draftStore';
import { FIXED_BAR_FONT_SCALE, SPACING } from '@/theme';
import { joinParts } from '@/utils/formatText';
import { formatElapsedTime } from '@/utils/formatTime';
import { hasDraftContent, useDraft, useDraftActions } from '../hooks/useDraftActions';
import { useRecentRequestValues } from '../hooks/useRecentRequestValues';
import { useTransportCompanies } from '../hooks/useTransportCompanies';
import { createRequestValues } from '../requestValues';

function DraftNotice({ draft }: { draft: Draft }) {
  const navigation = useAppNavigation();
  const { discardDraft } = useDraftActions();
  const message = useClock((now) =>
    joinParts(
      formatTypeAndMode(draft.payload),
      `started ${formatElapsedTime(draft.createdAt, now)} ago`,
    ),
  );

  return (
    <Notice
      tone={draft.isLocked ? 'danger' : 'warning'}
      icon="document-text"
      title={draft.isLocked ? 'Request not confirmed' : 'Draft, not sent'}
      message={message}
    >
      <Row>
        <Button
          grow
          isCompact
          variant="dangerOutline"
          label="Discard"
          onPress={() => void discardDraft()}
        />
        <Button
          grow
          isCompact
          variant="outline"
          label="Resume"
          onPress={() => navigation.navigate('NewRequest')}
        />
      </Row>
    </Notice>
  );
}

export function NewRequestBar() {
  const { organization } = useSession();
  const draft = useDraft();
  const { startDraft } = useDraftActions();
  const { prefill } = useRecentRequestValues();
  // Loaded on Home, so that these are cached before the connection is lost.
  useTransportCompanies();
  useBasePlaces();

  return (
    <MaxFontScaleContext value={FIXED_BAR_FONT_SCALE}>
      <Column gap="sm" style={styles.bar}>
        {draft && hasDraftContent(draft) && <DraftNotice draft={draft} />}
        <Button
          icon="add-circle"
          label="New Request"
          onPress={() => void startDraft(createRequestValues(organization.name, prefill))}
        />
      </Column>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({ bar: { padding: SPACING.lg, paddingTop: SPACING.sm } });

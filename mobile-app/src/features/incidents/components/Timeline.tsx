import type { Incident } from '@liftline/domain';
import { View } from 'react-native';
import { TitledCard } from '@/components/composite/TitledCard';
import { Column, Row } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { createThemedStyles, RADII, SPACING, useColors, type ColorName } from '@/theme';
import { formatClockTime } from '@/utils/formatTime';
import { buildTimelineEntries, type TimelineEntry } from '../timelineEntries';

const MARKERS: Record<
  TimelineEntry['state'],
  { fill: ColorName; icon?: IconName; iconColor?: ColorName; iconSize?: number }
> = {
  completed: { fill: 'successSolid', icon: 'checkmark' },
  current: { fill: 'primarySolid', icon: 'ellipse', iconSize: 9 },
  failed: { fill: 'dangerSolid', icon: 'close' },
  note: { fill: 'primaryFill', icon: 'pencil', iconColor: 'primaryText', iconSize: 12 },
  upcoming: { fill: 'divider' },
};

function TimelineRow({ entry, isLast }: { entry: TimelineEntry; isLast: boolean }) {
  const styles = useStyles();
  const colors = useColors();
  const { fill, icon, iconColor = 'onSolid', iconSize = 15 } = MARKERS[entry.state];
  const isUpcoming = entry.state === 'upcoming';

  return (
    <Row
      accessible
      accessibilityHint={isUpcoming ? 'Not reached yet' : undefined}
      gap="md"
      align="stretch"
    >
      <Column gap="none" align="center">
        <View style={[styles.marker, { backgroundColor: colors[fill] }]}>
          {icon && <Icon name={icon} size={iconSize} color={iconColor} />}
        </View>
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column grow gap="none" style={!isLast && styles.text}>
        <Row>
          <AppText
            grow
            variant={isUpcoming ? 'body' : 'bodyStrong'}
            color={isUpcoming ? 'secondaryText' : 'text'}
          >
            {entry.title}
          </AppText>
          {entry.at ? (
            <AppText variant="secondary" style={styles.time}>
              {formatClockTime(entry.at)}
            </AppText>
          ) : null}
        </Row>
        {entry.description ? <AppText variant="secondary">{entry.description}</AppText> : null}
      </Column>
    </Row>
  );
}

export function Timeline({ incident }: { incident: Incident }) {
  const entries = buildTimelineEntries(incident);
  return (
    <TitledCard icon="git-commit-outline" title="Status">
      <View>
        {entries.map((entry, index) => (
          <TimelineRow key={entry.id} entry={entry} isLast={index === entries.length - 1} />
        ))}
      </View>
    </TitledCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.round,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.divider },
  text: { paddingBottom: SPACING.md },
  time: { fontVariant: ['tabular-nums'] },
}));

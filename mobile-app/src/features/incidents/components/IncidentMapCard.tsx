import type { Incident } from '@liftline/domain';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/navigation/routes';
import { createThemedStyles, RADII, SPACING } from '@/theme';
import { IncidentMap, IncidentMapCaption } from './IncidentMap';

export function IncidentMapCard({ incident }: { incident: Incident }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={styles.card}>
      <View style={styles.map}>
        <IncidentMap incident={incident} isInteractive={false} />
        <Touchable
          aria-label="Open full map"
          style={StyleSheet.absoluteFill}
          onPress={() => navigation.navigate('IncidentMap', { incidentId: incident.id })}
        >
          <View style={styles.expandIcon}>
            <Icon name="expand-outline" size={18} color="primary" />
          </View>
        </Touchable>
      </View>
      <View style={styles.caption}>
        <IncidentMapCaption incident={incident} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.card, backgroundColor: colors.card, boxShadow: colors.cardShadow },
  map: {
    height: 170,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  expandIcon: {
    alignSelf: 'flex-end',
    margin: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: colors.card,
  },
  caption: { paddingVertical: SPACING.md, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
}));

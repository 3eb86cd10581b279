import { Column } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles, RADII, SPACING } from '@/theme';
import { ListRow } from './ListRow';

interface OptionCardProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  isSelected: boolean;
  onSelect: () => void;
  /** A tile stacks the icon over the title, for options that share a row. */
  isTile?: boolean;
}

/** One choice of a radio group. */
export function OptionCard({
  icon,
  title,
  subtitle,
  isSelected,
  onSelect,
  isTile,
}: OptionCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.card, isTile && styles.tile, isSelected && styles.selected]}
    >
      {isTile ? (
        <Column align="center" gap="xs">
          <Icon name={icon} size={36} color={isSelected ? 'primary' : 'secondaryText'} />
          <AppText variant="label" align="center" style={styles.tileTitle}>
            {title}
          </AppText>
        </Column>
      ) : (
        <ListRow
          leading={<IconTile icon={icon} />}
          title={title}
          subtitle={subtitle}
          trailing={
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={isSelected ? 'primary' : 'inputBorder'}
            />
          }
        />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: RADII.card,
    borderColor: colors.card,
    backgroundColor: colors.card,
    boxShadow: `0px 0px 0px 1px ${colors.divider}, ${colors.cardShadow}`,
  },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.lg,
  },
  tileTitle: { fontWeight: '700' },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.selectedCard,
    boxShadow: colors.cardShadow,
  },
}));

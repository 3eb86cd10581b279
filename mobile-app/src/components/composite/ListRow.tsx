import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { SIZES, SPACING } from '@/theme';

interface ListRowProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** Shown under the subtitle, such as a state pill. */
  footnote?: ReactNode;
  /** Defaults to a chevron for a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  leading,
  title,
  subtitle,
  footnote,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} />,
}: ListRowProps) {
  const content = (
    <>
      {leading}
      <Column grow gap="none">
        <AppText variant="cardTitle" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        {footnote ? <View style={styles.footnote}>{footnote}</View> : null}
      </Column>
      {trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 6,
  },
  footnote: { alignItems: 'flex-start', marginTop: SPACING.xs },
});

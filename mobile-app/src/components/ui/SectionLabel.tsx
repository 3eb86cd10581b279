import { StyleSheet } from 'react-native';
import { SPACING } from '@/theme';
import { AppText } from './AppText';

export function SectionLabel({ children }: { children: string }) {
  return (
    <AppText role="heading" variant="section" color="primaryText" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: SPACING.xs, marginHorizontal: SPACING.xs },
});

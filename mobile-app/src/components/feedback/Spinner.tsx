import { ActivityIndicator, StyleSheet } from 'react-native';
import { SPACING, useColors } from '@/theme';

export function Spinner() {
  return (
    <ActivityIndicator aria-label="Loading" color={useColors().primary} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({ spinner: { padding: SPACING.lg } });

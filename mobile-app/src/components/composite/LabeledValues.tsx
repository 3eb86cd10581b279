import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '@/components/layout/Flex';
import { AppText } from '@/components/ui/AppText';

interface LabeledValuesProps {
  /** Maps each label to its value. An empty value is left out. */
  values: Record<string, string | null | undefined | false>;
}

const MIN_COLUMN_WIDTH = 120;
const MAX_HALF_WIDTH_CHARACTERS = 20;

/** Short values share a row in pairs; a long one takes the full width. */
export function LabeledValues({ values }: LabeledValuesProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Row wrap gap="md" align="flex-start">
      {Object.entries(values).map(([label, value]) =>
        value ? (
          <View
            key={label}
            style={[
              styles.cell,
              {
                flexBasis:
                  value.length > MAX_HALF_WIDTH_CHARACTERS ? '100%' : MIN_COLUMN_WIDTH * fontScale,
              },
            ]}
          >
            <AppText variant="secondary">{label}</AppText>
            <AppText selectable variant="bodyStrong">
              {value}
            </AppText>
          </View>
        ) : null,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, flexShrink: 1 } });

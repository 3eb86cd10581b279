import { View } from 'react-native';
import { Column, Row } from '@/components/layout/Flex';
import { Card } from '@/components/ui/Card';
import { createThemedStyles, RADII } from '@/theme';
import { Spinner } from './Spinner';

export function SkeletonCards() {
  const styles = useStyles();
  return (
    <Column>
      {[1, 0.7, 0.4].map((opacity) => (
        <Card key={opacity} style={{ opacity }}>
          <Row gap="md">
            <View style={styles.tile} />
            <Column grow gap="sm">
              <View style={[styles.line, styles.shortLine]} />
              <View style={styles.line} />
            </Column>
          </Row>
        </Card>
      ))}
      <Spinner />
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { width: 48, height: 48, borderRadius: RADII.tile, backgroundColor: colors.divider },
  line: { width: '80%', height: 12, borderRadius: RADII.round, backgroundColor: colors.divider },
  shortLine: { width: '45%' },
}));

import { View } from 'react-native';
import { Column } from '@/components/layout/Flex';
import { HeaderBackground } from '@/components/layout/HeaderBackground';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { createThemedStyles, RADII, SPACING } from '@/theme';

export function BrandHeader() {
  const styles = useStyles();
  return (
    <HeaderBackground>
      <Column align="center" gap="xs" style={styles.brand}>
        <View style={styles.logo}>
          <Icon name="rotor" size={52} color="primarySolid" />
        </View>
        <AppText role="heading" variant="display" color="onSolid">
          Liftline
        </AppText>
        <AppText color="onSolid" align="center">
          Request a transport. Follow it live.
        </AppText>
      </Column>
    </HeaderBackground>
  );
}

const useStyles = createThemedStyles((colors) => ({
  brand: { paddingTop: SPACING.xxxl, paddingBottom: SPACING.xxl },
  logo: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADII.round,
    backgroundColor: colors.onSolid,
  },
}));

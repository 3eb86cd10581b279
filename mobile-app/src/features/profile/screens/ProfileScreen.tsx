import { useState } from 'react';
import { ListRow } from '@/components/composite/ListRow';
import { Column, Row } from '@/components/layout/Flex';
import { HeaderBackground } from '@/components/layout/HeaderBackground';
import { Screen } from '@/components/layout/Screen';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { InitialsBadge } from '@/components/ui/InitialsBadge';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { APP_VERSION } from '@/config/appConfig';
import { AdministrationMenu } from '@/features/admin/components/AdministrationMenu';
import { AlertPermissionNotice } from '@/features/alerts/components/AlertPermissionNotice';
import { AlertTonesCard } from '@/features/alerts/components/AlertTonesCard';
import { useSignOut } from '@/features/auth/hooks/useSignOut';
import { usePermission } from '@/hooks/usePermission';
import { useSession } from '@/providers/userScope';
import { useThemeStore } from '@/store/themeStore';
import { joinParts } from '@/utils/formatText';
import { listOptions, ROLE_LABELS } from '@/utils/labels';
import { PasswordSheet } from '../components/PasswordSheet';

const THEME_OPTIONS = listOptions({ system: 'System', light: 'Light', dark: 'Dark' });

export function ProfileScreen() {
  const { user, role, organization } = useSession();
  const isAdministrator = usePermission('manageUsers');
  const themePreference = useThemeStore((state) => state.preference);
  const signOut = useSignOut();
  const [isPasswordSheetOpen, setIsPasswordSheetOpen] = useState(false);

  const header = (
    <HeaderBackground>
      <Row gap="lg">
        <InitialsBadge name={user.name} isOnHeader />
        <Column grow gap="none">
          <AppText role="heading" variant="sheetTitle" color="onSolid" numberOfLines={2}>
            {user.name}
          </AppText>
          <AppText variant="secondary" color="onSolid" numberOfLines={3}>
            {joinParts(ROLE_LABELS[role], organization.name)}
          </AppText>
        </Column>
      </Row>
    </HeaderBackground>
  );

  return (
    <Screen header={header}>
      <AlertPermissionNotice />
      {isAdministrator && <AdministrationMenu />}

      <SectionLabel>Alert tones</SectionLabel>
      <AlertTonesCard />

      <SectionLabel>Theme</SectionLabel>
      <Card>
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={themePreference}
          onChange={(preference) => useThemeStore.setState({ preference })}
        />
      </Card>

      <SectionLabel>Account</SectionLabel>
      <Card isList>
        <ListRow
          leading={<IconTile icon="key" />}
          title="Change password"
          subtitle={user.email}
          onPress={() => setIsPasswordSheetOpen(true)}
        />
      </Card>
      <Button
        isCompact
        variant="dangerOutline"
        icon="log-out-outline"
        label="Sign out"
        onPress={() => void signOut()}
      />
      <AppText variant="secondary" align="center">
        Liftline {APP_VERSION}
      </AppText>

      {isPasswordSheetOpen && <PasswordSheet onClose={() => setIsPasswordSheetOpen(false)} />}
    </Screen>
  );
}

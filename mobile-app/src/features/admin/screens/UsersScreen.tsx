import type { InvitedUser, User } from '@liftline/domain';
import { useState } from 'react';
import { ListRow } from '@/components/composite/ListRow';
import { QueryList } from '@/components/layout/QueryList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InitialsBadge } from '@/components/ui/InitialsBadge';
import { Pill } from '@/components/ui/Pill';
import { SearchField } from '@/components/ui/SearchField';
import { useSearchText } from '@/hooks/useSearchText';
import type { ScreenProps } from '@/navigation/routes';
import { useToast } from '@/providers/ToastHost';
import { ROLE_LABELS } from '@/utils/labels';
import { InvitationSheet } from '../components/InvitationSheet';
import { UserSheet } from '../components/UserSheet';
import { formatUserCounts } from '../countText';
import { useUserCounts, useUsers } from '../hooks/useUsers';

function renderStatePill({ active, invited }: User) {
  if (!active) {
    return <Pill label="Disabled" icon="ban" tone="neutral" />;
  }
  return invited && <Pill label="Invited" icon="mail" tone="warning" />;
}

export function UsersScreen({ navigation }: ScreenProps<'Users'>) {
  const { text, setText, searchText } = useSearchText();
  const usersQuery = useUsers(searchText);
  const userCounts = useUserCounts();
  const showToast = useToast();
  const [isInviting, setIsInviting] = useState(false);
  const [selectedUser, setSelectedUser] = useState<User>();

  function handleInvited(user: InvitedUser) {
    setIsInviting(false);
    if (user.invitationSent) {
      showToast('Invitation sent');
    } else {
      setSelectedUser(user);
    }
  }

  const header = (
    <ScreenHeader
      title="Users"
      subtitle={userCounts && formatUserCounts(userCounts)}
      onBack={() => navigation.goBack()}
    >
      <SearchField label="Search by name or email" value={text} onChangeText={setText} />
    </ScreenHeader>
  );

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={<Button icon="person-add" label="Invite user" onPress={() => setIsInviting(true)} />}
    >
      <QueryList
        query={usersQuery}
        empty={{
          icon: 'search',
          title: 'No matching users',
          message: 'Check the spelling, or invite them.',
        }}
        renderItem={(user) => (
          <Card isList>
            <ListRow
              leading={<InitialsBadge name={user.name} />}
              title={user.name}
              subtitle={`${ROLE_LABELS[user.role]}\n${user.email}`}
              footnote={renderStatePill(user)}
              onPress={() => setSelectedUser(user)}
            />
          </Card>
        )}
      />
      {isInviting && (
        <InvitationSheet onInvited={handleInvited} onClose={() => setIsInviting(false)} />
      )}
      {selectedUser && <UserSheet user={selectedUser} onClose={() => setSelectedUser(undefined)} />}
    </Screen>
  );
}

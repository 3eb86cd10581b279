import type { InvitedUser, UserUpdate } from '@liftline/domain';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { createPagedQueryOptions } from '@/api/pagedQuery';
import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/providers/userScope';
import { useAdminMutation } from './useAdminMutation';

const queryKey = queryKeys.users.all;

export function useUsers(searchText: string) {
  const { users } = useApi();
  return useInfiniteQuery(
    createPagedQueryOptions(queryKeys.users.list(searchText), (cursor) =>
      users.listUsers({ q: searchText, cursor }),
    ),
  );
}

export function useUserCounts() {
  return useQuery({ queryKey: queryKeys.users.counts, queryFn: useApi().users.countUsers }).data;
}

export function useUserInvitation(onSuccess: (user: InvitedUser) => void) {
  return useAdminMutation({ sendChange: useApi().users.inviteUser, queryKey, onSuccess });
}

export function useUserUpdate(userId: string, onSuccess: () => void) {
  const { users } = useApi();
  return useAdminMutation({
    sendChange: (update: UserUpdate) => users.updateUser(userId, update),
    queryKey,
    successMessage: 'User updated',
    onSuccess,
  });
}

export function useInvitationResend(onSuccess: () => void) {
  return useAdminMutation({
    sendChange: useApi().users.resendInvitation,
    queryKey,
    successMessage: 'Invitation sent',
    onSuccess,
  });
}

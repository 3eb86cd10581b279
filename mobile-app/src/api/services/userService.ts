import type {
  InvitedUser,
  Page,
  User,
  UserCounts,
  UserInvitation,
  UserListQuery,
  UserUpdate,
} from '@liftline/domain';
import type { HttpClient } from '../httpClient';

export function createUserService(http: HttpClient) {
  return {
    listUsers: (query: Partial<UserListQuery>) => http.get<Page<User>>('/users', query),
    countUsers: () => http.get<UserCounts>('/users/counts'),
    inviteUser: (invitation: UserInvitation) => http.post<InvitedUser>('/users', invitation),
    updateUser: (id: string, update: UserUpdate) => http.patch<User>(`/users/${id}`, update),
    resendInvitation: (id: string) => http.post(`/users/${id}/invitation`),
  };
}

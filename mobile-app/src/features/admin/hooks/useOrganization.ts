import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/api/queryKeys';
import { useApi } from '@/providers/userScope';
import { useAdminMutation } from './useAdminMutation';

export function useOrganizationLinks() {
  return useQuery({
    queryKey: queryKeys.organizationLinks,
    queryFn: useApi().organization.listLinks,
  });
}

export function useOrganizationUpdate() {
  return useAdminMutation({
    sendChange: useApi().organization.updateSettings,
    queryKey: queryKeys.session,
    successMessage: 'Organization saved',
  });
}

import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import type { ActiveSession } from '@/store/sessionStore';
import { useAppScope } from './appScope';
import { DialogHost } from './DialogHost';
import { SheetHost } from './SheetHost';
import { startConnection } from './startConnection';
import { ToastHost } from './ToastHost';
import { openUserScope, SessionContext, UserScopeContext, type UserScope } from './userScope';

interface UserProvidersProps {
  session: ActiveSession;
  children: ReactNode;
}

/** The parent keys this component by user id, so each user gets a scope of their own. */
export function UserProviders({ session, children }: UserProvidersProps) {
  const appScope = useAppScope();
  const [initialSession] = useState(session);
  const [userScope, setUserScope] = useState<UserScope>();

  useEffect(() => {
    const opening = openUserScope(appScope, initialSession);
    void opening.then(setUserScope);
    return () => void opening.then((scope) => scope.closeScope());
  }, [appScope, initialSession]);

  useEffect(() => userScope && startConnection(userScope), [userScope]);

  if (!userScope) {
    return null;
  }
  return (
    <UserScopeContext value={userScope}>
      <SessionContext value={session}>
        <QueryClientProvider client={userScope.queryClient}>
          <DialogHost>
            <ToastHost>
              <SheetHost>{children}</SheetHost>
            </ToastHost>
          </DialogHost>
        </QueryClientProvider>
      </SessionContext>
    </UserScopeContext>
  );
}

import type { Principal, Session, TokenClaims } from '@liftline/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { jwtDecode } from 'jwt-decode';
import { createStore } from 'zustand';
import type { SecureStorage } from '@/adapters/types';

const TOKEN_KEY = 'token';
const PROFILE_KEY = 'profile';

export type SessionEndReason = 'signed_out' | 'expired' | 'disabled';

export interface ActiveSession extends Session, Principal {
  orgId: string;
}

interface SessionState {
  isRestored: boolean;
  session: ActiveSession | null;
  endReason: SessionEndReason | null;
  restoreSession: () => Promise<void>;
  saveSession: (session: Session) => Promise<void>;
  clearSession: (endReason: SessionEndReason) => Promise<void>;
}

function addTokenClaims(session: Session): ActiveSession {
  const { role, orgId } = jwtDecode<TokenClaims>(session.token);
  return { ...session, role, orgId, orgKind: session.organization.kind };
}

export function createSessionStore(secureStorage: SecureStorage) {
  // The iOS keychain outlives an uninstall and the profile does not, so a session needs both.
  async function readStoredSession(): Promise<ActiveSession | null> {
    const [token, profile] = await Promise.all([
      secureStorage.getItem(TOKEN_KEY),
      AsyncStorage.getItem(PROFILE_KEY),
    ]);
    if (!token || !profile) {
      return null;
    }
    const session = { ...(JSON.parse(profile) as Omit<Session, 'token'>), token };
    return jwtDecode(token).sub === session.user.id ? addTokenClaims(session) : null;
  }

  return createStore<SessionState>((set) => ({
    isRestored: false,
    session: null,
    endReason: null,

    async restoreSession() {
      set({ isRestored: true, session: await readStoredSession().catch(() => null) });
    },

    async saveSession({ token, user, organization }) {
      set({ session: addTokenClaims({ token, user, organization }), endReason: null });
      await Promise.all([
        secureStorage.setItem(TOKEN_KEY, token),
        AsyncStorage.setItem(PROFILE_KEY, JSON.stringify({ user, organization })),
      ]);
    },

    async clearSession(endReason) {
      set({ session: null, endReason });
      await Promise.all([
        secureStorage.removeItem(TOKEN_KEY),
        AsyncStorage.removeItem(PROFILE_KEY),
      ]);
    },
  }));
}

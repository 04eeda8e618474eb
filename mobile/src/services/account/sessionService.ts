import type { Adapters } from '../../adapters/Adapters';
import { sessionSchema, type Session } from '../../domain/account/session';
import { parseStoredJson } from '../../domain/parseStoredJson';
import { createEmitter, type Subscribe } from '../createEmitter';

export interface SessionEnd {
  accountId: string;
  reason: 'expired' | 'accountDeleted';
}

/** Holds the session of the signed-in account. */
export interface SessionService {
  getSession(): Session | null;
  /** Rejects when the secret store cannot be read, which is not a sign-out. */
  loadSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
  /** Ends the session if token is its token; a late 401 for an earlier session is ignored. */
  endSession(token: string, reason: SessionEnd['reason']): void;
  onSessionEnd: Subscribe<SessionEnd>;
}

const SESSION_KEY = 'session';

export function createSessionService({
  logger,
  secretStore,
}: Pick<Adapters, 'logger' | 'secretStore'>): SessionService {
  const endEmitter = createEmitter<SessionEnd>();
  let currentSession: Session | null = null;

  return {
    getSession: () => currentSession,
    async loadSession() {
      currentSession ??= parseStoredJson(
        sessionSchema,
        await secretStore.getItem(SESSION_KEY),
        error => logger.logError('parseSession', error),
      );
      return currentSession;
    },
    async saveSession(session) {
      await secretStore.setItem(SESSION_KEY, JSON.stringify(session));
      currentSession = session;
    },
    async clearSession() {
      await secretStore.removeItem(SESSION_KEY);
      currentSession = null;
    },
    endSession(token, reason) {
      if (token !== currentSession?.token) return;
      const accountId = currentSession.account.id;
      currentSession = null;
      // A token that stays in the secret store is refused again at the next launch.
      secretStore.removeItem(SESSION_KEY).catch(error => logger.logError('endSession', error));
      endEmitter.emit({ accountId, reason });
    },
    onSessionEnd: endEmitter.subscribe,
  };
}

import type { Adapters } from '../../adapters/Adapters';
import { sessionSchema, type Session } from '../../domain/account/session';
import { parseStoredJson } from '../../domain/parseStoredJson';
import { createEmitter, type Subscribe } from '../createEmitter';

/** Holds the session of the signed-in account. */
export interface SessionService {
  getSession(): Session | null;
  /** Rejects when the secret store cannot be read, which is not a sign-out. */
  loadSession(): Promise<Session | null>;
  saveSession(session: Session): Promise<void>;
  clearSession(): Promise<void>;
  /** Ends the session if token is its token; a late 401 for an earlier session is ignored. */
  expireSession(token: string): void;
  onSessionExpired: Subscribe<void>;
}

const SESSION_KEY = 'session';

export function createSessionService({
  logger,
  secretStore,
}: Pick<Adapters, 'logger' | 'secretStore'>): SessionService {
  const expiryEmitter = createEmitter();
  let currentSession: Session | null = null;

  return {
    getSession: () => currentSession,
    async loadSession() {
      currentSession ??= parseStoredJson(sessionSchema, await secretStore.getItem(SESSION_KEY));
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
    expireSession(token) {
      if (token !== currentSession?.token) return;
      currentSession = null;
      // A token that stays in the secret store is refused again at the next launch.
      secretStore.removeItem(SESSION_KEY).catch(error => logger.logError('expireSession', error));
      expiryEmitter.emit();
    },
    onSessionExpired: expiryEmitter.subscribe,
  };
}

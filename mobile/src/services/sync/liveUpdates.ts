import { z } from 'zod';

import type { Adapters } from '../../adapters/Adapters';
import type { Unsubscribe } from '../../adapters/Lifecycle';
import type { Socket } from '../../adapters/Sockets';
import { getBackoffDelayMs } from '../../domain/getBackoffDelayMs';
import { parseStoredJson } from '../../domain/parseStoredJson';
import type { ApiConnection } from '../api/apiClient';

const TOPICS = ['catalog', 'shops', 'snapshot', 'entitlement'] as const;
const UNAUTHORIZED_CLOSE_CODE = 4401;

const messageSchema = z.object({
  topic: z.enum(['ready', ...TOPICS]),
  etag: z.string().optional(),
});

type LiveUpdateHandlers = Record<(typeof TOPICS)[number], (etag?: string) => unknown>;

/** Calls a topic's handler when the server announces a change, until the result is called. */
export function startLiveUpdates(
  { lifecycle, logger, sockets }: Pick<Adapters, 'lifecycle' | 'logger' | 'sockets'>,
  connection: ApiConnection,
  handlers: LiveUpdateHandlers,
): Unsubscribe {
  let currentSocket: Socket | null = null;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function handleMessage(text: string): void {
    const message = parseStoredJson(messageSchema, text, error =>
      logger.logError('parseLiveUpdate', error),
    );
    const { topic, etag } = message ?? {};
    if (topic === 'ready') {
      // Launch and resume refresh everything themselves; an outage in between does not.
      const missedTopics = failureCount > 0 ? TOPICS : (['snapshot'] as const);
      missedTopics.forEach(missedTopic => handlers[missedTopic]());
      failureCount = 0;
    } else if (topic) {
      handlers[topic](etag);
    }
  }

  function closeSocket(): void {
    clearTimeout(reconnectTimer);
    if (currentSocket === null) return;
    currentSocket.onclose = null;
    currentSocket.close();
    currentSocket = null;
  }

  function openSocket(): void {
    closeSocket();
    const token = connection.getToken();
    if (token === null) return;
    const socket = sockets.openSocket(`${connection.baseUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = event => handleMessage(event.data);
    socket.onclose = event => {
      // Only an HTTP request tells an expired session from a deleted account.
      if (event.code === UNAUTHORIZED_CLOSE_CODE) handlers.entitlement();
      reconnectTimer = setTimeout(openSocket, getBackoffDelayMs(failureCount));
      failureCount += 1;
    };
    currentSocket = socket;
  }

  openSocket();
  const stopFunctions = [
    closeSocket,
    // Suspension and a network change end a connection without a close event.
    lifecycle.onResume(openSocket),
    lifecycle.onConnectivityChange(isConnected => isConnected && openSocket()),
  ];
  return () => stopFunctions.forEach(stop => stop());
}

import { startLiveUpdates } from './liveUpdates';
import { createFakeAdapters } from '../../../test/createFakeAdapters';

function startClient() {
  const adapters = createFakeAdapters();
  const { openSocket } = adapters.sockets;
  const connection = {
    baseUrl: 'https://api.example',
    getToken: () => 'token',
  };
  const handlers = {
    catalog: jest.fn(),
    shops: jest.fn(),
    snapshot: jest.fn(),
    entitlement: jest.fn(),
  };
  const stopClient = startLiveUpdates(adapters, connection, handlers);
  return {
    connection,
    handlers,
    openSocket,
    stopClient,
    getSocket: () => openSocket.mock.results.at(-1).value,
  };
}

beforeEach(() => jest.useFakeTimers());

describe('startLiveUpdates', () => {
  it('sends the token in the first message, not in the URL', () => {
    const { getSocket, openSocket } = startClient();

    getSocket().onopen();

    expect(openSocket).toHaveBeenCalledWith('wss://api.example/live');
    expect(getSocket().send).toHaveBeenCalledWith('{"token":"token"}');
  });

  it('calls only the handler of the announced topic', () => {
    const { getSocket, handlers } = startClient();

    getSocket().onmessage({ data: '{"topic":"catalog"}' });

    expect([handlers.catalog.mock.calls.length, handlers.snapshot.mock.calls.length]).toEqual([
      1, 0,
    ]);
  });

  it('doubles the delay between reconnections', () => {
    jest.spyOn(Math, 'random').mockReturnValue(1);
    const { getSocket } = startClient();

    const delaysMs = [1, 2, 3].map(() => {
      const closedAtMs = Date.now();
      getSocket().onclose({ code: 1006 });
      jest.runOnlyPendingTimers();
      return Date.now() - closedAtMs;
    });

    expect(delaysMs).toEqual([1000, 2000, 4000]);
  });

  it('refreshes the catalog after an outage, which may have hidden an announcement', () => {
    const { getSocket, handlers } = startClient();
    getSocket().onclose({ code: 1006 });
    jest.runOnlyPendingTimers();

    getSocket().onmessage({ data: '{"topic":"ready"}' });

    expect(handlers.catalog).toHaveBeenCalledTimes(1);
  });

  it('checks the session with a request after close code 4401', () => {
    const { handlers, getSocket } = startClient();

    getSocket().onclose({ code: 4401 });

    expect(handlers.entitlement).toHaveBeenCalledTimes(1);
  });

  it('does not reconnect after it was stopped', () => {
    const { getSocket, openSocket, stopClient } = startClient();
    getSocket().onclose({ code: 1006 });

    stopClient();
    jest.runOnlyPendingTimers();

    expect(openSocket).toHaveBeenCalledTimes(1);
  });
});

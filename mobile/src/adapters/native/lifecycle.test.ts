import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { nativeLifecycle } from './lifecycle';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const OFFLINE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };

async function getReportedChanges(queriedState, emittedStates) {
  const changes = [];
  jest.mocked(getNetworkStateAsync).mockReturnValue(Promise.resolve(queriedState));
  nativeLifecycle.onConnectivityChange(isConnected => changes.push(isConnected));
  await new Promise(setImmediate);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;
  emittedStates.forEach(state => emitState(state));
  return changes;
}

describe('onConnectivityChange', () => {
  it('does not report an event that repeats the initial state', async () => {
    expect(await getReportedChanges(WIFI, [{ ...WIFI }])).toEqual([]);
  });

  it('takes an event that precedes the queried state as the initial state', async () => {
    const pendingQuery = new Promise(() => {});

    expect(await getReportedChanges(pendingQuery, [WIFI])).toEqual([]);
  });

  it('reports the first connection after an offline launch once', async () => {
    expect(await getReportedChanges(OFFLINE, [WIFI, { ...WIFI }])).toEqual([true]);
  });

  it('reports a change of network, which ends the open connections', async () => {
    expect(await getReportedChanges(WIFI, [{ ...WIFI, type: 'CELLULAR' }])).toEqual([true]);
  });
});

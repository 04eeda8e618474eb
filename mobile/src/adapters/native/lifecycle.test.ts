import { addNetworkStateListener } from 'expo-network';

import { nativeLifecycle } from './lifecycle';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };

function getReportedChanges(states: object[]) {
  const changes: boolean[] = [];
  nativeLifecycle.onConnectivityChange(isConnected => changes.push(isConnected));
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall;
  states.forEach(state => emitState(state));
  return changes;
}

describe('onConnectivityChange', () => {
  it('reports a repeated state once', () => {
    expect(getReportedChanges([WIFI, { ...WIFI }])).toEqual([true]);
  });

  it('reports a change of network, which ends the open connections', () => {
    expect(getReportedChanges([WIFI, { ...WIFI, type: 'CELLULAR' }])).toEqual([true, true]);
  });
});

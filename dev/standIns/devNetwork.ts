import axios, { AxiosError } from 'axios';
import { delay } from 'es-toolkit';

import { getDevControls } from '../controls/devControlsStore';

const SLOW_NETWORK_DELAY_MS = 3000;

/** Subjects each axios client that is created afterwards to the network control. */
export function installNetworkControl(): void {
  const sendRequest = axios.getAdapter(axios.defaults.adapter);
  axios.defaults.adapter = async config => {
    const { network } = getDevControls();
    if (network === 'offline')
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (network === 'slow') await delay(SLOW_NETWORK_DELAY_MS);
    return sendRequest(config);
  };
}

/** The part of a WebSocket that live updates use. */
export type Socket = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;

export interface Sockets {
  openSocket(url: string): Socket;
}

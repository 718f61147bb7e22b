import type { LiveMessage } from '@billiard-club/core';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 15_000;
/** The server sends a ping every 25 seconds. */
const SILENCE_MS = 60_000;

interface LiveOptions {
  server: string;
  token: string;
  onMessage(message: LiveMessage): void;
  onLost(): void;
}

/** Keeps a socket open to the server. Returns the function that closes it for good. */
export const listenForChanges = ({
  server,
  token,
  onMessage,
  onLost,
}: LiveOptions): (() => void) => {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let retryMs = FIRST_RETRY_MS;

  const schedule = (action: () => void, delayMs: number): void => {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  };
  const close = (): void => {
    clearTimeout(timer);
    socket.onclose = socket.onmessage = null;
    socket.close();
  };
  const reconnect = (): void => {
    close();
    onLost();
    schedule(connect, retryMs);
    retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
  };
  const connect = (): void => {
    socket = new WebSocket(`${server.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onclose = reconnect;
    socket.onmessage = ({ data }) => {
      retryMs = FIRST_RETRY_MS;
      schedule(reconnect, SILENCE_MS);
      onMessage(JSON.parse(String(data)) as LiveMessage);
    };
    schedule(reconnect, SILENCE_MS);
  };

  connect();
  return close;
};

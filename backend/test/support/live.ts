import { once } from 'node:events';

import type { LiveMessage } from '@billiard-club/core';
import { WebSocket } from 'ws';

/** A device listening at /live. */
export const connectLive = async (url: string, token: string) => {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`);
  const messages: LiveMessage[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closed]);
  return { socket, messages, closed };
};

// Stands in for socket.io-client.
import { EventEmitter } from 'node:events';

export const openSockets = new Set<EventEmitter>();
export const socketServer = { accepts: true };

export function io() {
  const socket = Object.assign(new EventEmitter(), {
    connect() {
      if (!socketServer.accepts) return socket.emit('connect_error', new Error('websocket error'));
      openSockets.add(socket);
      return socket.emit('connect');
    },
    disconnect() {
      if (openSockets.delete(socket)) socket.emit('disconnect');
    },
  });
  return socket;
}

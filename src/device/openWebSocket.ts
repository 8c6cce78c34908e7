import type {Socket, SocketHandlers} from './DeviceServices';

export function openWebSocket(url: string, handlers: SocketHandlers): Socket {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = event => handlers.onMessage(String(event.data));
  socket.onclose = event => handlers.onClose(event.code);
  return socket;
}

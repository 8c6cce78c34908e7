import type {Socket, SocketHandlers} from '../../src/device/DeviceServices';
import type {LiveEvent} from '../../src/features/notifications/liveSocket';

/** A socket that stays silent until a test plays the server through `handlers` or `emitEvent`. */
export class FakeSocket implements Socket {
  readonly sentTexts: string[] = [];
  isClosed = false;

  constructor(
    readonly url: string,
    readonly handlers: SocketHandlers,
  ) {}

  send(text: string): void {
    this.sentTexts.push(text);
  }

  close(): void {
    if (!this.isClosed) {
      this.isClosed = true;
      this.handlers.onClose(undefined);
    }
  }

  emitEvent(event: LiveEvent): void {
    this.handlers.onMessage(JSON.stringify(event));
  }
}

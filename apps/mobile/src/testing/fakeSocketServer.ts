import { act, waitFor } from "@testing-library/react-native";

import type { SocketClass } from "../native";
import type { RealtimeEvent } from "../protocol";

const CONNECTING = 0;
const OPEN = 1;
const CLOSED = 3;

type Listener = (event: object) => void;

export class FakeSocket {
  static readonly CLOSING = 2;
  readonly sentMessages: string[] = [];
  readyState = CONNECTING;
  private readonly listeners = new Map<string, Listener>();

  addEventListener(type: string, listener: Listener): void {
    this.listeners.set(type, listener);
  }

  removeEventListener(type: string): void {
    this.listeners.delete(type);
  }

  send(data: string): void {
    this.sentMessages.push(data);
  }

  close(code = 1000): void {
    this.readyState = CLOSED;
    this.listeners.get("close")?.({ code });
  }

  acceptHandshake(): void {
    if (this.readyState === CONNECTING) {
      this.readyState = OPEN;
      this.listeners.get("open")?.({});
    }
  }

  receiveMessage(data: string): void {
    this.listeners.get("message")?.({ data });
  }

  isClosed(): boolean {
    return this.readyState === CLOSED;
  }
}

/** A socket stays in the connecting state, so no catch-up runs, until `acceptConnection`. */
export function createFakeSocketServer() {
  const sockets: FakeSocket[] = [];

  async function actOnSocket(action: (socket: FakeSocket) => void): Promise<void> {
    const socket = await waitFor(() => {
      const lastSocket = sockets.at(-1);
      if (lastSocket === undefined || lastSocket.isClosed()) {
        throw new Error("the app has no connecting or open socket");
      }
      return lastSocket;
    });
    await act(async () => action(socket));
  }

  return {
    sockets,
    acceptConnection: () => actOnSocket((socket) => socket.acceptHandshake()),
    closeConnection: (code = 1006) => actOnSocket((socket) => socket.close(code)),
    createSocketClass: (): SocketClass =>
      class extends FakeSocket {
        constructor() {
          super();
          sockets.push(this);
        }
      },
    emitEvent: (event: RealtimeEvent) =>
      actOnSocket((socket) => socket.receiveMessage(JSON.stringify(event))),
  };
}

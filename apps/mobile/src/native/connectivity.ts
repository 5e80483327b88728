export type Unsubscribe = () => void;

export interface Network {
  isOnline(): boolean;
  /** Calls `listener` after each change, not on subscription. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` after each change, not on subscription. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** The `WebSocket` option of reconnecting-websocket, which is the only caller. */
export interface SocketClass {
  new (url: string): { close(code?: number): void; send(data: string): void };
  readonly CLOSING: number;
}

import type { AppLifecycle, Network } from "../../native";
import { createEmitter } from "./emitter";

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork({ isOnline = true } = {}): FakeNetwork {
  const { emit, subscribe } = createEmitter<boolean>();
  return {
    isOnline: () => isOnline,
    subscribe,
    setOnline(value) {
      isOnline = value;
      emit(value);
    },
  };
}

export interface FakeAppState extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeAppState({ isForeground = true } = {}): FakeAppState {
  const { emit, subscribe } = createEmitter<boolean>();
  return {
    isForeground: () => isForeground,
    subscribe,
    setForeground(value) {
      isForeground = value;
      emit(value);
    },
  };
}

/** A socket that stays in the connecting state. */
export class FakeIdleSocket {
  static readonly CLOSING = 2;
  readonly readyState = 0;
  addEventListener(): void {}
  removeEventListener(): void {}
  close(): void {}
  send(): void {}
}

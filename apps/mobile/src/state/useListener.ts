import { useEffect, useEffectEvent } from "react";

type Listener<Args extends unknown[]> = (...args: Args) => void;

/** Keeps the latest `listener` in `listeners` while the component is mounted. */
export function useListener<Args extends unknown[]>(
  listeners: Set<Listener<Args>>,
  listener: Listener<Args>,
): void {
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription: Listener<Args> = (...args) => callListener(...args);
    listeners.add(subscription);
    return () => void listeners.delete(subscription);
  }, [listeners]);
}

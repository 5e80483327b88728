import { type RefObject, useEffect, useState } from "react";
import type { FlatList } from "react-native";

import type { MessageRowData } from "./messageRows";

const HIGHLIGHT_DURATION_MS = 2_000;
const LAYOUT_DELAY_MS = 100;

interface MessageJumpOptions {
  initialMessageId: string | undefined;
  listRef: RefObject<FlatList<MessageRowData> | null>;
  /** Undefined while no older page can be requested. */
  loadOlderMessages: (() => unknown) | undefined;
  rows: MessageRowData[];
}

/** Scrolls to a message and highlights it, loading older pages until it is in `rows`. */
export function useMessageJump({
  initialMessageId,
  listRef,
  loadOlderMessages,
  rows,
}: MessageJumpOptions) {
  const [targetId, setTargetId] = useState(initialMessageId);
  const [attemptCount, setAttemptCount] = useState(0);
  const targetIndex = rows.findIndex(({ messages }) => messages.some(({ id }) => id === targetId));

  useEffect(() => {
    if (targetId !== undefined && targetIndex === -1) {
      loadOlderMessages?.();
    }
  }, [loadOlderMessages, rows, targetId, targetIndex]);

  useEffect(() => {
    if (targetIndex === -1) {
      return undefined;
    }
    const scrollTimer = setTimeout(
      () => listRef.current?.scrollToIndex({ index: targetIndex, viewPosition: 0.5 }),
      LAYOUT_DELAY_MS,
    );
    const highlightTimer = setTimeout(() => setTargetId(undefined), HIGHLIGHT_DURATION_MS);
    return () => {
      clearTimeout(scrollTimer);
      clearTimeout(highlightTimer);
    };
  }, [attemptCount, listRef, targetIndex]);

  // FlatList can only scroll to a row that it has measured, and measures the rows near the viewport.
  function scrollToEstimatedOffset(failure: { averageItemLength: number; index: number }) {
    const offset = failure.averageItemLength * failure.index;
    listRef.current?.scrollToOffset({ animated: false, offset });
    setAttemptCount((count) => count + 1);
  }

  return { scrollToEstimatedOffset, highlightedIndex: targetIndex, jumpToMessage: setTargetId };
}

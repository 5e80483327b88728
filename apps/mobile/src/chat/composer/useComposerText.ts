import { useStore } from "zustand";

import { useChatStores } from "../ChatProvider";

/** A conversation's unsent text, which survives a restart. */
export function useComposerText(conversationId: string) {
  const { composerStore } = useChatStores();
  const text = useStore(composerStore, (texts) => texts[conversationId] ?? "");

  function setText(newText: string): void {
    // JSON omits undefined, so an empty composer takes no storage.
    composerStore.setState({ [conversationId]: newText || undefined });
  }

  /** Adds a paragraph after what the seller has typed. */
  function appendText(paragraph: string): void {
    const typedText = composerStore.getState()[conversationId]?.trim();
    setText(typedText ? `${typedText}\n\n${paragraph}` : paragraph);
  }

  return { appendText, setText, text };
}

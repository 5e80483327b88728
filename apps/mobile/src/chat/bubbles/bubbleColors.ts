/** Colour tokens by message direction. */
export const BUBBLE_COLORS = {
  in: { accent: "accent", muted: "textMuted", text: "text" },
  out: { accent: "onAccent", muted: "onAccent", text: "onAccent" },
} as const;

import { type ColorName, darkColors, lightColors, toneColors, typography } from "./tokens";

/** WCAG 2 relative luminance of a `#RRGGBB` colour. */
function calculateLuminance(color: string): number {
  const linearizeChannel = (offset: number) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linearizeChannel(1) + 0.7152 * linearizeChannel(3) + 0.0722 * linearizeChannel(5);
}

function calculateContrast(foreground: string, background: string): number {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = ["text", "textMuted", "accent", "danger", "warning", "success"] as const;
const COLOR_PAIRS: { background: ColorName; foreground: ColorName }[] = [
  ...TEXT_COLORS.map((foreground) => ({ background: "background" as const, foreground })),
  ...TEXT_COLORS.map((foreground) => ({ background: "surface" as const, foreground })),
  ...Object.values(toneColors),
  { background: "accent", foreground: "onAccent" },
];

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (_name, colors) => {
  test.each(COLOR_PAIRS)(
    "$foreground on $background has a contrast of at least 4.5",
    ({ background, foreground }) => {
      expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );
});

test.each(Object.entries(typography))(
  "%s leaves room for Khmer subscripts",
  (_name, { fontSize, lineHeight }) => {
    expect(lineHeight / fontSize).toBeGreaterThanOrEqual(1.6);
  },
);

export const lightColors = {
  accent: "#0369A1",
  accentSoft: "#E3F1F9",
  background: "#F6F8F8",
  border: "#D5DFDC",
  danger: "#B91C1C",
  dangerSoft: "#FCEBEB",
  onAccent: "#FFFFFF",
  onOverlay: "#FFFFFF",
  overlay: "#0A1117A6",
  photoBackground: "#000000",
  pressed: "#E9EFEE",
  success: "#047857",
  successSoft: "#E6F5EE",
  surface: "#FFFFFF",
  text: "#14201E",
  textMuted: "#566A67",
  warning: "#92400E",
  warningSoft: "#FDF3DF",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  accent: "#7DD3FC",
  accentSoft: "#142A37",
  background: "#101418",
  border: "#26313A",
  danger: "#F87171",
  dangerSoft: "#301B1F",
  onAccent: "#0A1117",
  onOverlay: "#FFFFFF",
  overlay: "#000000B3",
  photoBackground: "#000000",
  pressed: "#1B232B",
  success: "#34D399",
  successSoft: "#122B26",
  surface: "#151C22",
  text: "#F7FAFC",
  textMuted: "#7F8C96",
  warning: "#F59E0B",
  warningSoft: "#2D2414",
};

export type Tone = "neutral" | "accent" | "success" | "warning" | "danger";

export const toneColors: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  accent: { background: "accentSoft", foreground: "accent" },
  danger: { background: "dangerSoft", foreground: "danger" },
  neutral: { background: "pressed", foreground: "textMuted" },
  success: { background: "successSoft", foreground: "success" },
  warning: { background: "warningSoft", foreground: "warning" },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radii = { control: 10, row: 12, panel: 14, pill: 999 } as const;
export const TOUCH_TARGET_SIZE = 48;
export const DISABLED_OPACITY = 0.45;

// Android selects a bundled font by file name, so each weight is its own family.
export const fontFamilies = {
  bold: "KantumruyPro-Bold",
  regular: "KantumruyPro-Regular",
  semibold: "KantumruyPro-SemiBold",
} as const;

// lineHeight is at least 1.6 × fontSize, or Khmer subscripts are clipped.
export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 46 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 20, lineHeight: 32 },
  title: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 26 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 24 },
  secondary: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 24 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 21 },
} as const;

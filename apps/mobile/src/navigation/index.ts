export type { RootParamList, ScreenProps, TabScreenProps } from "./types";

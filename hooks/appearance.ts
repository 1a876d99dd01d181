import { createContext, use } from "react";
import { Platform, useWindowDimensions } from "react-native";
import { type Palette, palettes } from "@/constants/palette";

export const ActivePalette = createContext(palettes.light);

/** For what takes no class names: icons, charts and other libraries' parts. */
export const usePalette = (): Palette => use(ActivePalette);

const browserTextScale =
  Platform.OS === "web" ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16 : 1;

/** How much larger than usual the breeder has asked text to be. */
export const useTextScale = (): number => useWindowDimensions().fontScale * browserTextScale;

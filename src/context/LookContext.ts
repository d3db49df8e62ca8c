import { createContext } from "react";
import { type Palette, PALETTES } from "@/theme/tokens";

export const PaletteContext = createContext<Palette>(PALETTES.dark);

/** A dialog calls this to hide its screen from screen readers, and calls the result when it closes. */
export const CoverContext = createContext<(() => () => void) | null>(null);

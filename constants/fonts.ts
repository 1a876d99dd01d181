/** One family for each weight, because Android cannot pick a weight within a bundled family. */
export const fontFamilies = { body: "Inter-Regular", strong: "Inter-Bold", heavy: "Inter-Black" } as const;

/** The phone's settings, which a test may change. */
export const device = { locale: { decimalSeparator: ".", digitGroupingSeparator: "," } };

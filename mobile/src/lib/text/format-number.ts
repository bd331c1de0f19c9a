const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** Formats `value` with thousands separators: 1250 becomes "1,250". */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

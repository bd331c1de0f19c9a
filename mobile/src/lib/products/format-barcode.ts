/** Removes the padding of a stored GTIN-14, leaving the 8, 12, 13 or 14 digits on the pack. */
export function formatBarcode(barcode: string): string {
  return barcode.replace(/^(0{6}|0{1,2})/, '');
}

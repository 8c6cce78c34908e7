export const BARCODE_MAX_LENGTH = 64;

/** Zero-padding makes the UPC-A, EAN-13 and GTIN-14 forms of one code equal. */
function padBarcode(barcode: string): string {
  return barcode.trim().padStart(BARCODE_MAX_LENGTH, '0');
}

/** Returns the active product with `barcode`. The server allows at most one. */
export function findProductByBarcode<Product extends {barcode: string | null; archived: boolean}>(
  products: readonly Product[],
  barcode: string,
): Product | undefined {
  const paddedBarcode = padBarcode(barcode);
  return products.find(
    product =>
      !product.archived &&
      product.barcode !== null &&
      padBarcode(product.barcode) === paddedBarcode,
  );
}

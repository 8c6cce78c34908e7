/** The last of the six data digits tells where zeros were left out. */
function restoreZeros(digits: string): string {
  const mode = Number(digits[5]);
  if (mode <= 2) {
    return `${digits.slice(0, 2)}${mode}0000${digits.slice(2, 5)}`;
  }
  if (mode <= 4) {
    return `${digits.slice(0, mode)}00000${digits.slice(mode, 5)}`;
  }
  return `${digits.slice(0, 5)}0000${mode}`;
}

/** Converts an 8-digit UPC-E (number system, six data digits, check digit) to its UPC-A. */
export function expandUpcE(upcE: string): string {
  return upcE.slice(0, 1) + restoreZeros(upcE.slice(1, 7)) + upcE.slice(7);
}

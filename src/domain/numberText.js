export function groupDigits(integer) {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** The text that an amount input holds for a stored amount. */
export function formatAmountInput(amountYen) {
  return amountYen === null ? '' : groupDigits(amountYen);
}

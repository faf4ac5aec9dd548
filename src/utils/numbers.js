// Divides two integers and rounds to one decimal, halves away from zero. Integer operands keep a half exact: 87 / 20 gives 4.4.
export function divideToOneDecimal(numerator, denominator) {
  const tenths = Math.round((Math.abs(numerator) * 10) / denominator);
  return tenths === 0 ? 0 : (Math.sign(numerator) * tenths) / 10;
}

// Includes both min and max.
export function listIntegers(min, max) {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

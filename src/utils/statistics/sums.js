export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function sumProducts(firstValues, secondValues) {
  return firstValues.reduce((sum, value, index) => sum + value * secondValues[index], 0);
}

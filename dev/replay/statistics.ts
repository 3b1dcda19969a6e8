export function calculateSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateMedian(values: number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  const middleIndex = (values.length - 1) / 2;
  return (
    (sortedValues[Math.floor(middleIndex)] +
      sortedValues[Math.ceil(middleIndex)]) /
    2
  );
}

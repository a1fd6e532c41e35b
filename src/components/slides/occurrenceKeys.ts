/** Makes list keys for values that may repeat: "a 1", "b 1", "a 2". */
export function occurrenceKeys(): (value: string) => string {
  const counts = new Map<string, number>();
  return value => {
    const count = (counts.get(value) ?? 0) + 1;
    counts.set(value, count);
    return `${value} ${count}`;
  };
}

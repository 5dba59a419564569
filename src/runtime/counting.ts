const numbers = new Intl.NumberFormat('en-US', { maximumFractionDigits: 1 });

/** For example, "10,000". */
export function formatNumber(value: number): string {
  return numbers.format(value);
}

/** For example, "1 piece" or "1,024 pieces". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

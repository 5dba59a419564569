/**
 * Answers a question about a pulse, a chord or a note from the numbers that describe it. A note's own
 * numbers follow the list as arguments, because a list for every note would be slow on a phone.
 */
export type Model = (listed: readonly number[], ...more: number[]) => number;

/** The ways of playing that a piece can be given. Rags and marches keep strict time. */
export const PERIODS = [
  'baroque',
  'classical',
  'romantic',
  'impressionist',
  'ragtime',
  'march',
  'hymn',
  'folk',
] as const;

export type Period = (typeof PERIODS)[number];

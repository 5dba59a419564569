import type { Period } from './performing/period';

/** How much of a pianist's dynamics, timing and pedalling the app adds to a score that lacks them. */
export const EXPRESSIONS = ['as-written', 'light', 'full'] as const;

export type Expression = (typeof EXPRESSIONS)[number];

export interface ExpressionSettings {
  readonly defaultExpression: Expression;
  /** Imports get the default too. One that is already a performance is never changed. */
  readonly performImports: boolean;
}

/** A song's own choice comes first. The default is for catalog pieces that have a period. */
export function expressionOf(
  song: { readonly source: 'catalog' | 'imported'; readonly period?: Period } | undefined,
  chosen: Expression | undefined,
  { defaultExpression, performImports }: ExpressionSettings,
): Expression {
  const takesDefault = song?.source === 'imported' ? performImports : song?.period !== undefined;
  return chosen ?? (takesDefault ? defaultExpression : 'as-written');
}

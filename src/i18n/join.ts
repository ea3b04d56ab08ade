type Part = string | false | null | undefined;

/** Joins the non-empty `parts` with middle dots, for display. */
export function joinWithDots(...parts: Part[]): string {
  return parts.filter(Boolean).join('\u00a0· ');
}

/** Joins the non-empty `parts` into one sentence, for accessibility labels. */
export function joinAsSentence(...parts: Part[]): string {
  return `${parts.filter(Boolean).join(', ')}.`;
}

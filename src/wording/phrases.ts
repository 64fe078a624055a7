export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export function sizeText(bytes: number): string {
  return `${Math.max(bytes / 1e6, 0.1).toFixed(1)} MB`;
}

type OptionalText = string | false | null | undefined;

/** Short facts on one line. Missing ones are left out. */
export function facts(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The same with commas, for sentences and screen readers. */
export function clauses(...parts: OptionalText[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Counts Unicode code points, as PostgreSQL does. `text.length` counts an emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

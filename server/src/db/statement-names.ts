const namesByText = new Map<string, string>();

/** PostgreSQL parses a named statement once a connection, and can reuse its plan. */
export function nameStatement(text: string): void {
  if (!namesByText.has(text)) namesByText.set(text, `statement_${namesByText.size}`);
}

export function getStatementName(text: string): string | undefined {
  return namesByText.get(text);
}

function normalizeName(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** Ignores case, spacing and character width. */
export function isNameTaken(name: string, records: readonly { name: string }[]): boolean {
  return records.some(record => normalizeName(record.name) === normalizeName(name));
}

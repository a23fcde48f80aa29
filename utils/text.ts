/** The key under which two names count as the same: trimmed, Unicode NFC and lower case. */
export function normalizeName(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** Removes case, accents and typographic apostrophes. SQLite folds ASCII only, so this runs in JS. */
export function foldSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

export function splitSearchWords(searchText: string): string[] {
  return foldSearchText(searchText).split(/\s+/).filter(Boolean);
}

/** True if `text` contains every word of `searchText`, in any order. */
export function matchesSearch(text: string, searchText: string): boolean {
  const foldedText = foldSearchText(text);
  return splitSearchWords(searchText).every(word => foldedText.includes(word));
}

/** Joins the parts that are present with a middle dot, as in `No. 142 · 3 days`. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

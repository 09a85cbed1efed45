function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Returns whether any of `texts` contains `query`, ignoring case and accents. */
export function matchesSearch(query, texts) {
  const normalizedQuery = normalizeText(query.trim());
  return texts.some((text) => text && normalizeText(text).includes(normalizedQuery));
}

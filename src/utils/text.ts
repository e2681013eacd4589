function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

/** Whether `text` contains every word of `query`, ignoring case and accents. */
export function containsText(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}

/** The server's limit for names and labels. */
export const MAX_NAME_LENGTH = 200;

/** Counts Unicode code points, as the server does. `String.length` counts most emoji twice. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function truncateName(name: string): string {
  return Array.from(name.trim()).slice(0, MAX_NAME_LENGTH).join('');
}

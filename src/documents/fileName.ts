/** File systems allow 255 bytes, and a receiving app may add a prefix or a copy number. */
const MAXIMUM_NAME_BYTES = 180;
/** Reserved by a file system, meaningful in a URI, or invisible. */
const UNSAFE_CHARACTERS = /[/\\:*?"<>|#%[\]^`{}\p{Cc}\p{Cf}\p{Cs}]/gu;

function truncateToBytes(text: string, maximumBytes: number): string {
  const encoder = new TextEncoder();
  const characters = Array.from(text).slice(0, maximumBytes);
  while (encoder.encode(characters.join('')).length > maximumBytes) characters.pop();
  return characters.join('');
}

/** Joins `nameParts` into a name that every file system accepts. A long name loses its end. */
export function buildFileName(nameParts: string[], extension: string): string {
  const name = nameParts
    .map((part) => part.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ').trim())
    .filter(Boolean)
    .join(' - ');
  return `${truncateToBytes(name, MAXIMUM_NAME_BYTES).replace(/^[. ]+|[-. ]+$/g, '')}.${extension}`;
}

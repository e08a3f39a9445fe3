export const MAX_DOCUMENT_BYTES = 50 * 1024 * 1024;

// A file system allows 255 bytes in a name, and a character takes up to four.
const MAX_FILE_NAME_LENGTH = 60;

/** The types that a document can have, by file extension. */
export const MIME_TYPES = {
  pdf: 'application/pdf',
  jpeg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;

/** Returns undefined when a document cannot have the type `mime`. */
export function findFileExtension(mime: string): string | undefined {
  return Object.entries(MIME_TYPES).find(([, candidate]) => candidate === mime)?.[0];
}

export function isImageType(mime: string): boolean {
  return mime.startsWith('image/');
}

/** Returns a name that is valid on every file system and in a URI. A title often holds a case number's slash. */
export function toSafeFileName(title: string): string {
  const characters = Array.from(title.replace(/\p{Cf}/gu, '').replace(/[\p{Cc}/\\:*?"<>|%#[\]{}^`]/gu, '-'));
  const baseName = characters
    .slice(0, MAX_FILE_NAME_LENGTH)
    .join('')
    .replace(/^[\s.]+|[\s.]+$/g, '');
  return baseName || '_';
}

export function formatFileName(title: string, mime: string): string {
  return `${toSafeFileName(title)}.${findFileExtension(mime) ?? 'bin'}`;
}

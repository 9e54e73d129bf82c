import { PROJECT_EXTENSION } from '../formats/project/file-type';

/** At four bytes a character this leaves room for every suffix inside a file system's 255 bytes. */
const LONGEST_STEM = 50;
/** What some file system, or the address of a file on Android, cannot hold; and marks that reorder text. */
const UNSAFE =
  /[\u0000-\u001f\u007f-\u009f/\\:*?"<>|[\]^{}`\u202a-\u202e\u2066-\u2069\ufffe\uffff]|^[\ud800-\udfff]$/;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;
const NUMBERED = /~\d+$/;

/** As much of `name` as is safe in a file name anywhere. It is never empty, hidden or a path. */
export function safeStem(name: string): string {
  const safe = Array.from(name.slice(0, LONGEST_STEM * 4), (character) =>
    UNSAFE.test(character) ? '_' : character,
  );
  const stem = Array.from(safe.join('').normalize('NFC'))
    .slice(0, LONGEST_STEM)
    .join('')
    .replace(/^[.\s]+|[.\s]+$/g, '');
  return stem.replace(WINDOWS_DEVICE, '$1_') || 'Untitled';
}

export function isProjectFileName(fileName: string): boolean {
  return !fileName.startsWith('.') && fileName.toLowerCase().endsWith(PROJECT_EXTENSION);
}

export function stemOf(fileName: string): string {
  return fileName.slice(0, -PROJECT_EXTENSION.length).normalize('NFC');
}

/** Equal for names that some file system takes for one file. */
export function foldFileName(fileName: string): string {
  return fileName.normalize('NFKD').toLowerCase().toUpperCase();
}

/** "Cat.sculpt", or "Cat~2.sculpt" when another project's name comes to the same file name. */
export function freeFileName(
  name: string,
  takenFileNames: Iterable<string>,
  extension = PROJECT_EXTENSION,
): string {
  const taken = new Set(Array.from(takenFileNames, foldFileName));
  const stem = safeStem(name);
  let fileName = stem + extension;
  for (let count = 2; taken.has(foldFileName(fileName)); count++) fileName = `${stem}~${count}${extension}`;
  return fileName;
}

export function fileNameFits(fileName: string, name: string): boolean {
  const [stem, wanted] = [stemOf(fileName), safeStem(name)];
  return stem === wanted || stem.replace(NUMBERED, '') === wanted;
}

/** The name inside the file, unless the user has since renamed or duplicated the file itself. */
export function shownName(fileName: string, storedName: string): string {
  return fileNameFits(fileName, storedName) ? storedName : stemOf(fileName);
}

/** `name`, or the first of "name copy", "name copy 2" and so on that is free. */
export function copyName(name: string, takenNames: Iterable<string>): string {
  const taken = new Set(takenNames);
  let free = name;
  for (let count = 1; taken.has(free); count++) free = count === 1 ? `${name} copy` : `${name} copy ${count}`;
  return free;
}

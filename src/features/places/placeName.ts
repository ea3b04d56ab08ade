export const MAX_NAME_LENGTH = 60;

export type NameError = 'blank' | 'tooLong' | 'duplicate';

export function cleanName(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function isNameTaken(name: string, takenNames: string[]): boolean {
  return takenNames.some((takenName) => takenName.toLowerCase() === name.toLowerCase());
}

/** `name` is the output of `cleanName`. Returns null when it is valid. */
export function validateName(name: string, takenNames: string[]): NameError | null {
  if (name === '') return 'blank';
  if (name.length > MAX_NAME_LENGTH) return 'tooLong';
  return isNameTaken(name, takenNames) ? 'duplicate' : null;
}

/** `baseName`, numbered from 2 if it is taken. */
export function createUniqueName(baseName: string, takenNames: string[]): string {
  let name = baseName;
  for (let number = 2; isNameTaken(name, takenNames); number += 1) name = `${baseName} ${number}`;
  return name;
}

import app from '../../app.json';

export const APP_NAME = app.expo.name;

export const number = (value) => String(value).replace(/\B(?=(\d{3})+$)/g, ',');
export const noun = (count, one, many = `${one}s`) => (count === 1 ? one : many);
export const counted = (count, one, many) => `${number(count)} ${noun(count, one, many)}`;

/** Parts of a visible line, and parts of a screen-reader name. Empty parts are left out. */
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
export const spoken = (...parts) => parts.filter(Boolean).join(', ');

export function fileSize(bytes) {
  if (bytes < 1000) return counted(bytes, 'byte');
  return bytes < 999_950 ? `${(bytes / 1e3).toFixed(1)} KB` : `${(bytes / 1e6).toFixed(1)} MB`;
}

export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  edit: 'Edit',
  ok: 'OK',
  save: 'Save',
  tryAgain: 'Try again',
  undo: 'Undo',
  noDate: 'No date',
  clearDate: 'Clear date',
  clearSearch: 'Clear search',
  optionsFor: (name) => `Options for ${name}`,
  opening: `Opening ${APP_NAME}`,
  discardQuestion: 'Discard changes?',
  discardWarning: 'What you entered has not been saved.',
  keepEditing: 'Keep editing',
};

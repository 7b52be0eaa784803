export const recoveryText = {
  title: 'Yearkeep',
  heading: 'Your data couldn’t be opened',
  untouched: 'Nothing has been changed.',
  rescueHint:
    'Before you restore or erase, whatever can still be read is saved to a file in the backup folder.',
  erase: 'Erase and start again',
  failed: 'That didn’t work. Nothing was changed',
};

export const crashText = {
  heading: 'This screen ran into a problem',
  hint: 'Your data is still stored. If this keeps happening, create a backup and contact support.',
};

import { APP_NAME } from './common';

export const recoveryText = {
  title: APP_NAME,
  heading: 'Your data couldn’t be opened',
  untouched: 'Nothing has been changed.',
  restartFirst: `If trying again does not help, quit ${APP_NAME} and reopen it.`,
  rescueHint:
    'Before you restore or erase, whatever can still be read is saved to a file in the backup folder.',
  erase: 'Erase and start again',
  failed: 'That didn’t work',
};

export const crashText = {
  heading: 'This screen ran into a problem',
  hint: 'Your data is still stored. If this keeps happening, create a backup and contact support.',
};

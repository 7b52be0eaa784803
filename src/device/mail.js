import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

export const mail = {
  isAvailable: () => isAvailableAsync(),

  // The status is dropped: Android reports "sent" even after a cancel.
  async compose({ to, subject, body }) {
    await composeAsync({ recipients: [to], subject, body });
  },
};

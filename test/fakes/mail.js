/** A mail app that is `available` or not, and records its `drafts`. */
export function createFakeMail() {
  const mail = {
    available: true,
    drafts: [],
    isAvailable: async () => mail.available,
    async compose(draft) {
      if (!mail.available) throw new Error('No mail app');
      mail.drafts.push(draft);
    },
  };
  return mail;
}

import { expect } from '@playwright/test';
import { storageEntriesOf } from '../../dev/sample/storageEntries';
import { readStorage } from '../../src/store/storage/reader';
import { createFakeStorage } from '../fakes/storage';
import { NOW } from '../support/records';
import { dumpStorage, seedStorage } from './pageStorage';

/** Drives the preview in Chromium. test/support/phone.js does the same for the phone platforms. */
export function browserDriver(page) {
  const control = (name, role = 'button') => page.getByRole(role, { name, exact: true });
  const field = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  const text = (words) => page.getByText(words, { exact: true }).filter({ visible: true });

  return {
    page,
    control,
    field,

    async open({ at = NOW, data } = {}) {
      if (data) await seedStorage(page, await storageEntriesOf(data));
      await page.clock.install({ time: at });
      await page.goto('/');
    },

    async reopen(at) {
      if (at) await page.clock.setSystemTime(at);
      await page.reload();
    },

    async returnAt(at) {
      await page.clock.setSystemTime(at);
      await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    },

    goOffline: () => page.context().setOffline(true),

    tap: (name, role) => control(name, role).first().click(),
    tab: (name) => control(name, 'tab').click(),
    fill: (label, value) => field(label).fill(value),
    pickDay: (label, day) => field(label).fill(day),

    async importFile(content) {
      const choosing = page.waitForEvent('filechooser');
      await control('Import file').click();
      await (
        await choosing
      ).setFiles({ name: 'mailed.txt', mimeType: 'text/plain', buffer: Buffer.from(content) });
    },

    sees: (words) => expect(text(words).first()).toBeVisible(),
    seesNo: (words) => expect(text(words)).toHaveCount(0),
    seesNamed: (name) => expect(field(name)).toBeVisible(),

    async stored() {
      return (await readStorage(createFakeStorage('android', await dumpStorage(page)))).state;
    },

    /** Retries `check(stored)` until it passes, since a write lands a moment after the tap. */
    async checkStored(check) {
      await expect(async () => check(await this.stored())).toPass({
        timeout: 15_000,
        intervals: [20],
      });
    },
  };
}

import { acceptanceChecks } from '../support/acceptance';
import { expect, test } from './fixtures';

for (const [name, check] of Object.entries(acceptanceChecks(expect))) {
  test(`acceptance ${name}`, ({ app }) => check(app));
}

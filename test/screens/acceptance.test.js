import { acceptanceChecks } from '../support/acceptance';
import { phoneDriver } from '../support/phone';

test.each(Object.entries(acceptanceChecks(expect)))('acceptance %s', (_, check) =>
  check(phoneDriver()),
);

import { StorageFailure } from './failures';

test.each([
  ['cannot_open', 'Error code 26: file is not a database', 'damaged'],
  ['cannot_write', 'Error code 11: database disk image is malformed', 'damaged'],
  ['cannot_open', 'Error code 13: database or disk is full', 'no_room'],
  ['cannot_write', 'Error code 13: database or disk is full', 'cannot_write'],
  ['cannot_open', 'Error code 14: unable to open database file', 'cannot_open'],
])('%s with "%s" is told as %s', (reason, message, told) => {
  expect(new StorageFailure(reason, new Error(message)).reason).toBe(told);
});

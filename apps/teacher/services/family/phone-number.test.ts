import { phoneNumberIn } from './phone-number';

test.each([
  ['+966 50 000 0001', '+966500000001'],
  ['\u202a+1 (555) 010-0199\u202c', '+15550100199'],
  ['+44 (0)20 7946 0018', '+442079460018'],
  ['٠٥٠ ٠٠٠ ٠٠٠١', '0500000001'],
  ['الأب 0500000001 / الأم 0500000002', '0500000001'],
  ['0500000001 - 0500000002', '0500000001'],
  ['umm1234567@example.com', null],
  ['Flat 12', null],
  ['', null],
])('the contact %s dials %s', (contact, number) => expect(phoneNumberIn(contact)).toBe(number));

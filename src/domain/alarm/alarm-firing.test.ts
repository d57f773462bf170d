import { describeFiring } from './alarm-firing';

it.each([
  ['phone', 'light_sleep', 'Your iPhone rang at 6:41 AM, while you were sleeping lightly.'],
  ['watch', 'motion', 'Your watch tapped you at 6:41 AM, when you began to stir.'],
  ['phone', 'target', 'Your iPhone rang at 6:41 AM, the time you set.'],
  ['phone', 'backup', 'Your iPhone rang at 6:41 AM, as the backup.'],
])('describes a %s firing with the reason %s', (source, reason, expected) => {
  expect(describeFiring({ at: 0, source, reason }, '6:41 AM')).toBe(expected);
});

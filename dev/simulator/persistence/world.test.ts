import { readWorld, restoreWorld } from './world';
import { AppProcess } from '../../fakes/app-process';
import { addSampleDevices } from '../../fakes/sample-home';
import { createTestPhone, parseTime } from '../../testing/test-phone';
import { addSecondHome } from '../home-actions';
import { findTravelZone } from '../travel-zones';
import { setWatchDead } from '../watch-actions';

const SCENE = {
  key: 'off',
  fireAt: parseTime('23:00'),
  writes: [{ deviceId: 'lamp', characteristic: 'power', value: 0 }],
};

async function createPhone() {
  const phone = await createTestPhone();
  addSampleDevices(phone.home);
  return phone;
}

it.each([
  [
    'a changed device',
    ({ home }) => home.changeDevice('lamp', { brightness: 7, reachable: false }),
  ],
  ['a deleted device', ({ home }) => home.removeDevice('fan')],
  ['a second home with a three-speed fan', addSecondHome],
  ['a hub scene', ({ hub }) => hub.connect(new AppProcess()).installScene('home', SCENE)],
  ['denied Health access', ({ health }) => health.setAccessDenied(true)],
  ['denied Home access', ({ home }) => home.setAccessDenied(true)],
  ['the alarm permission', ({ alarms }) => alarms.setPermission('granted')],
  [
    'a weekly plan',
    ({ billing }) => billing.setEntitlement('trial', parseTime('22:00', 3), 'weekly'),
  ],
  ['an unavailable store', ({ billing }) => (billing.isStoreAvailable = false)],
  ['a time zone', (phone) => phone.setTimeZone(findTravelZone('Asia/Tokyo'))],
  ['a dead watch', (phone) => setWatchDead(phone, true)],
])('restores %s from JSON', async (_name, changePhone) => {
  const [phone, newPhone] = [await createPhone(), await createPhone()];
  await changePhone(phone);
  const world = readWorld(phone);
  expect(readWorld(newPhone)).not.toEqual(world);

  restoreWorld(newPhone, JSON.parse(JSON.stringify(world)));

  expect(readWorld(newPhone)).toEqual(world);
});

import type { FakeHome } from './fake-home';
import type { DeviceDefinition } from './fake-home-device';

const SAMPLE_DEVICES: DeviceDefinition[] = [
  { id: 'ceiling-light', name: 'Ceiling light', serviceType: 'lightbulb', brightness: 100 },
  { id: 'lamp', name: 'Bedside lamp', serviceType: 'lightbulb', power: true, brightness: 30 },
  { id: 'thermostat', name: 'Thermostat', serviceType: 'thermostat', mode: 'cool', targetTemp: 21 },
  { id: 'fan', name: 'Ceiling fan', serviceType: 'fan', fanSpeed: 50 },
  {
    id: 'reading-lamp',
    name: 'Reading lamp',
    serviceType: 'lightbulb',
    brightness: 80,
    reachable: false,
  },
  { id: 'plug', name: 'Smart plug', room: 'Hallway', serviceType: 'outlet' },
];

/** Adds a bedroom with three lights, a thermostat and a fan, and an outlet in the hallway. */
export function addSampleDevices(home: FakeHome): void {
  for (const device of SAMPLE_DEVICES) home.addDevice(device);
}

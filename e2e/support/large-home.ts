import type { AppDriver } from './app-driver';
import { mapDevices, saveRecipes } from './home-setup';
import type { DeviceDefinition } from '../../dev/fakes/fake-home-device';
import { AUTO_THERMOSTAT, createRecipe, FAN, LAMP } from '../../dev/testing/home-fixtures';

const LONG_NAMED_DEVICES: DeviceDefinition[] = [
  { ...LAMP, id: 'long-lamp', name: 'Grandmother’s brass reading lamp by the window' },
  { ...AUTO_THERMOSTAT, id: 'long-thermostat', name: 'Underfloor heating in the main bedroom' },
  { ...FAN, id: 'long-fan', name: 'Oscillating tower fan behind the wardrobe' },
];

const SPOTLIGHTS = Array.from({ length: 31 }, (_, index) => ({
  ...LAMP,
  id: `spotlight-${index}`,
  name: `Spotlight ${index + 1}`,
  room: index % 2 === 0 ? 'Kitchen' : 'Upstairs landing and the corridor to the attic',
}));

export const LONG_RECIPE = createRecipe(
  'core',
  {
    'long-lamp.power': 1,
    'long-lamp.brightness': 10,
    'long-thermostat.targetTemp': 17.5,
    'long-fan.fanSpeed': 25,
  },
  { id: 'long-recipe', name: 'A very long recipe name for a long night', transitionSec: 90 },
);

/** Extends the sample home to 40 devices, with long names, a long recipe and a second home. */
export async function addLargeHome(app: AppDriver): Promise<void> {
  await app.evaluate(
    async ({ phone, services }, devices) => {
      phone.home.setHome({ id: 'cottage', name: 'Grandmother’s cottage by the lake' });
      for (const device of devices) phone.home.addDevice(device);
      await services.deviceRegistry.refreshDevices();
    },
    [...LONG_NAMED_DEVICES, ...SPOTLIGHTS],
  );
  await mapDevices(
    app,
    LONG_NAMED_DEVICES.map(({ id }) => id),
  );
  await saveRecipes(app, [LONG_RECIPE]);
}

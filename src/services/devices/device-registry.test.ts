import { AutomationScenario, createScenario } from '../../../dev/testing/automation-scenario';
import { FAN, LAMP, OUTLET, THERMOSTAT } from '../../../dev/testing/home-fixtures';
import { createTestPhone } from '../../../dev/testing/test-phone';

const getState = (scenario) => scenario.services.deviceRegistry.store.getState();
const listDeviceIds = (scenario) => getState(scenario).devices.map(({ id }) => id);

async function launchBeforeOnboarding() {
  const scenario = new AutomationScenario(await createTestPhone(), {
    hasHealthData: true,
    wakeWindow: null,
  });
  for (const device of [LAMP, THERMOSTAT, FAN, OUTLET]) scenario.phone.home.addDevice(device);
  await scenario.launchApp();
  return scenario;
}

describe('DeviceRegistry', () => {
  it('shows no permission prompt before onboarding asks', async () => {
    const scenario = await launchBeforeOnboarding();

    await scenario.phone.lockPhone();
    await scenario.phone.unlockPhone();

    expect(scenario.phone.home.hasShownPrompt).toBe(false);
  });

  it('suggests a role by service type, and maps nothing by itself', async () => {
    const scenario = await launchBeforeOnboarding();

    await scenario.services.deviceRegistry.requestAccess();

    expect(getState(scenario).devices).toMatchObject(
      ['light', 'thermostat', 'fan', 'ignore'].map((suggestedRole) => ({
        suggestedRole,
        role: 'ignore',
        isRoleConfirmed: false,
      })),
    );
  });

  it('picks up access that is granted in Settings after a refusal', async () => {
    const scenario = await launchBeforeOnboarding();
    scenario.phone.home.setAccessDenied(true);
    expect(await scenario.services.deviceRegistry.requestAccess()).toBe('denied');

    scenario.phone.home.setAccessDenied(false);
    await scenario.waitForIdle();

    expect(getState(scenario)).toMatchObject({ access: 'granted', status: 'ready' });
  });

  it('stores a role with the time zone in which it was mapped', async () => {
    const scenario = await createScenario({ devices: [{ ...OUTLET, role: 'fan' }] });

    await scenario.launchApp();

    expect(getState(scenario).devices).toMatchObject([{ role: 'fan', isRoleConfirmed: true }]);
    expect(scenario.services.settings.getSettings().homeTimeZoneId).toBe('America/New_York');
  });

  it('rejects a role that the device cannot have', async () => {
    const scenario = await createScenario({ devices: [OUTLET] });

    await expect(scenario.services.deviceRegistry.setRole('outlet', 'thermostat')).rejects.toThrow(
      RangeError,
    );
  });

  it('follows the state of a mapped device', async () => {
    const scenario = await createScenario();

    scenario.phone.home.changeDevice('lamp', { brightness: 30 });

    expect(getState(scenario).states.lamp).toEqual({ power: 1, brightness: 30 });
  });

  it('marks a device deleted when a successful load omits it, and keeps its name', async () => {
    const scenario = await createScenario({ devices: [LAMP] });

    scenario.phone.home.removeDevice('lamp');
    await scenario.waitForIdle();

    expect(getState(scenario)).toMatchObject({
      devices: [],
      knownDevices: [{ name: 'Bedside lamp', isDeleted: true }],
    });
  });

  it('deletes nothing when the load fails', async () => {
    const scenario = await createScenario({ devices: [LAMP] });
    scenario.phone.home.setAccessDenied(true);

    await scenario.launchApp();

    expect(getState(scenario)).toMatchObject({ status: 'failed', devices: [{ isDeleted: false }] });
  });

  it('gives a returning device its role back', async () => {
    const scenario = await createScenario({ devices: [LAMP] });
    scenario.phone.home.removeDevice('lamp');
    await scenario.waitForIdle();

    scenario.phone.home.addDevice(LAMP);
    await scenario.waitForIdle();

    expect(getState(scenario).devices).toMatchObject([{ role: 'light' }]);
  });

  it('lists only the selected home, also after a restart', async () => {
    const scenario = await createScenario({ devices: [LAMP] });
    scenario.phone.home.setHome({ id: 'cabin' });
    scenario.phone.home.addDevice({ ...FAN, homeId: 'cabin' });
    await scenario.waitForIdle();
    expect(listDeviceIds(scenario)).toEqual(['lamp']);

    await scenario.services.deviceRegistry.selectHome('cabin');
    await scenario.launchApp();

    expect(listDeviceIds(scenario)).toEqual(['fan']);
  });
});

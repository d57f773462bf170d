import { createServiceContext } from './service-context';
import { createTestPhone } from '../../dev/testing/test-phone';

async function loadSettingsManager(phone) {
  return (await createServiceContext(phone.launchProcess())).settings;
}

it('takes the default temperature unit from the locale', async () => {
  const phone = await createTestPhone();
  phone.system.locale.temperatureUnit = 'F';

  const settings = await loadSettingsManager(phone);

  expect(settings.getSettings().tempUnit).toBe('F');
});

it('keeps overlapping changes across a restart', async () => {
  const phone = await createTestPhone();
  const settings = await loadSettingsManager(phone);
  await Promise.all([
    settings.updateSettings({ goalMin: 450 }),
    settings.updateSettings({ tempUnit: 'F' }),
  ]);

  const reloaded = await loadSettingsManager(phone);

  expect(reloaded.getSettings()).toMatchObject({ goalMin: 450, tempUnit: 'F' });
});

it.each([285, 675, 481])('rejects a goal of %i min', async (goalMin) => {
  const settings = await loadSettingsManager(await createTestPhone());

  await expect(settings.updateSettings({ goalMin })).rejects.toThrow('goalMin');
});

it('keeps the previous value when the disk is full', async () => {
  const phone = await createTestPhone();
  const settings = await loadSettingsManager(phone);
  phone.storage.isDiskFull = true;

  await Promise.allSettled([settings.updateSettings({ goalMin: 450 })]);

  expect(settings.getSettings().goalMin).toBe(480);
});

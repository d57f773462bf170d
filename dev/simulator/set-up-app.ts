import { setEntitlement } from './store-actions';
import { listStarterRecipes } from '../../src/domain/recipes/starter-recipes';
import { isSubscribed } from '../../src/domain/subscription/entitlement';
import type { DevSession } from '../entry/dev-session';

/** Those that the panel has readouts for. The others stay for the user to map. */
const MAPPED_DEVICE_IDS = ['lamp', 'thermostat', 'fan'];

type Session = Pick<DevSession, 'openApp' | 'phone' | 'services'>;

/** Does what a new user does on the first evening, and keeps whatever is set up already. */
export async function setUpApp(session: Session): Promise<void> {
  await session.openApp();
  const { phone, services } = session;
  const { alarmController, deviceRegistry, healthAccess, recipeLibrary, settings } = services;
  if (!isSubscribed(phone.billing.getSubscription().entitlement)) setEntitlement(phone, 'trial');
  await healthAccess.requestAccess();
  await deviceRegistry.requestAccess();

  for (const device of deviceRegistry.store.getState().devices) {
    if (device.isRoleConfirmed || !MAPPED_DEVICE_IDS.includes(device.id)) continue;
    await deviceRegistry.setRole(device.id, device.suggestedRole);
  }
  const { recipes } = recipeLibrary.store.getState();
  for (const { recipe } of listStarterRecipes(deviceRegistry.store.getState(), recipes)) {
    await recipeLibrary.saveRecipe(recipe);
  }
  const { alarm, hasSavedAlarm } = alarmController.store.getState();
  if (!hasSavedAlarm) await alarmController.saveAlarm({ ...alarm, enabled: true });
  await settings.updateSettings({ isOnboarded: true });
  await phone.clock.waitForIdle();
}

/** Brings the app to the foreground, and sets it up if onboarding is unfinished. */
export async function openOnboardedApp(session: Session): Promise<void> {
  await session.openApp();
  if (!session.services.settings.getSettings().isOnboarded) await setUpApp(session);
}

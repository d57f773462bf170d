import type { Services } from './create-services';
import { deleteAllRows } from '../database/repositories/table-repository';

/** Removes what the app keeps outside its database, and then every row. Ends `services`. */
export async function deleteUserData(services: Services): Promise<void> {
  const { database, tasks } = services;
  const externalRemovals = [
    () => services.nightController.endNight({ skipAlarm: true }),
    () => services.nightAutomation.removeExternalData(),
    () => services.alarmController.removeExternalData(),
    () => services.soundPlayer.removeExternalData(),
    () => services.widgetPublisher.removeExternalData(),
    () => services.bedtimeReminders.removeExternalData(),
    () => services.dataExporter.removeExternalData(),
  ];
  for (const removeData of externalRemovals) {
    await tasks.runGuarded('data_removal_failed', removeData);
  }

  tasks.dispose();
  await database.write(async (transaction) => {
    // A task that is still in flight must not write its rows after the wipe.
    database.close();
    await deleteAllRows(transaction);
  });
}

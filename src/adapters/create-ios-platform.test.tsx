import { render, screen } from '@testing-library/react-native';

import { createIosPlatform } from './create-ios-platform';
import { iosNativeControls } from './ios-native-controls';
import { FakeNativeModule } from '../../dev/fakes/fake-native-module';
import { createTestPhone } from '../../dev/testing/test-phone';
import { App } from '../App';
import { AppRuntime } from '../services/app-runtime';

// react-native-audio-api needs its native engine, and its own mock lacks the audio session.
jest.mock('./audio/ios-audio-player', () => ({ createIosAudioPlayer: () => null }));
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: () => undefined }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'undetermined' }),
  setNotificationHandler: () => undefined,
}));

/** What Swift answers on a first launch. None of these functions shows a prompt. */
const FIRST_LAUNCH_PAYLOADS = {
  findLatestTransaction: null,
  getAlarmPermission: 'undetermined',
  getWatchConnection: {
    isPaired: false,
    isAppInstalled: false,
    isComplicationEnabled: false,
    isReachable: false,
  },
  listAlarmResponses: [],
  listAlarms: [],
  listUnfinishedTransactionIds: [],
  observeSleepSamples: null,
  publishWidgets: null,
  querySampleChanges: { samples: [], deletedIds: [], anchor: 'first', hasMore: false },
  querySamples: [],
  readWatchInbox: [],
  takeStartNightRequest: null,
  updateWatchContext: null,
};

it('opens onboarding on the real adapters, without an error or a permission prompt', async () => {
  const native = new FakeNativeModule();
  for (const [name, payload] of Object.entries(FIRST_LAUNCH_PAYLOADS))
    native.setPayload(name, payload);
  const phone = await createTestPhone();
  const { audioPlayer, errorReporter, sqlConnection } = phone.launchProcess();
  const platform = createIosPlatform({
    nativeModule: native.connect(),
    errorReporter,
    entitlementServerUrl: 'http://127.0.0.1',
  });
  const runtime = new AppRuntime({ ...platform, audioPlayer, sqlConnection });

  await runtime.launch();
  render(<App runtime={runtime} nativeControls={iosNativeControls} />);
  await screen.findByRole('button', { name: 'Get started' }, { timeout: 30_000 });
  runtime.store.getState().services.tasks.dispose();

  expect(phone.errorReporter.reportedCodes).toEqual([]);
  expect(native.calls.filter(([name]) => !(name in FIRST_LAUNCH_PAYLOADS))).toEqual([]);
});

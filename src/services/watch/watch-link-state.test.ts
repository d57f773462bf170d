import { err } from 'neverthrow';

import { createTestPhone, parseTime } from '../../../dev/testing/test-phone';
import {
  createContextContent,
  createWatchAlarm,
  launchWatchLink,
  readWatchFixture,
} from '../../../dev/testing/watch-fixtures';
import { MINUTE_MS } from '../../domain/time/duration';

describe('status', () => {
  it('follows the connection', async () => {
    const { phone, watchLink } = await launchWatchLink();

    phone.watch.changeSetup({ isComplicationEnabled: false });
    await phone.clock.waitForIdle();

    expect(watchLink.store.getState().connection).toMatchObject({
      isPaired: true,
      isComplicationEnabled: false,
    });
  });

  it('survives a relaunch', async () => {
    const { phone } = await launchWatchLink(await createTestPhone({ startAt: parseTime('23:00') }));
    phone.watch.receiveJson(readWatchFixture('message-status'));
    await phone.clock.waitForIdle();

    const { watchLink } = await launchWatchLink(phone);

    expect(watchLink.store.getState()).toMatchObject({
      batteryPercent: 82,
      isContinuousTracking: true,
      confirmedTargetAt: parseTime('07:00'),
      statusAt: parseTime('23:00'),
    });
  });

  it('is not replaced by an older one that arrives late', async () => {
    const { phone, watchLink } = await launchWatchLink();
    phone.watch.transport.getDelaysMs = ({ batteryPercent }) =>
      batteryPercent === 40 ? [0] : [5 * MINUTE_MS];
    phone.watch.app.openApp();
    await phone.clock.advanceBy(MINUTE_MS);
    phone.watch.app.setBattery(40);

    await phone.clock.advanceBy(10 * MINUTE_MS);

    expect(watchLink.store.getState().batteryPercent).toBe(40);
  });
});

describe('context', () => {
  it('is what Swift decodes outside a night', async () => {
    const { phone, watchLink } = await launchWatchLink();

    await watchLink.publishContext(createContextContent());

    expect(phone.watch.app.context).toEqual(JSON.parse(readWatchFixture('context-idle')));
  });

  it('is what Swift decodes during a night', async () => {
    const { phone, watchLink } = await launchWatchLink();
    phone.watch.receiveJson(readWatchFixture('message-start-night'));
    await phone.clock.advanceTo(parseTime('02:47'));
    const observation = {
      stage: 'deep',
      source: 'estimate',
      observedAt: parseTime('02:45'),
      stageStartAt: parseTime('02:30'),
    };

    await watchLink.publishContext({
      night: { startAt: parseTime('23:00'), observation },
      alarm: createWatchAlarm(),
      recipeCount: 4,
      nightLight: 'off',
    });

    expect(phone.watch.app.context).toEqual(JSON.parse(readWatchFixture('context-night')));
  });

  it('is not sent again unchanged', async () => {
    const { phone, watchLink } = await launchWatchLink();
    await watchLink.publishContext(createContextContent());
    await phone.clock.advanceBy(MINUTE_MS);

    await watchLink.publishContext(createContextContent());

    expect(phone.watch.app.context.sentAt).toBe(parseTime('22:00'));
  });

  it('is sent again after a failure when the connection changes', async () => {
    const { phone, context, watchLink } = await launchWatchLink();
    jest
      .spyOn(context.watchSession, 'updateContext')
      .mockResolvedValueOnce(err({ code: 'failed' }));
    await watchLink.publishContext(createContextContent({ recipeCount: 2 }));

    phone.watch.app.openApp();
    await phone.clock.waitForIdle();

    expect(phone.watch.app.context.recipeCount).toBe(2);
  });
});

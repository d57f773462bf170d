import { act, fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { NightPlot } from './NightPlot';
import { GUTTER_WIDTH } from './time-axis';
import { createActionLogEntry } from '../../../dev/testing/action-log-fixtures';
import { renderApp } from '../../../dev/testing/render-app';
import { createNight, createSleepSample } from '../../../dev/testing/sleep-fixtures';
import { parseTime } from '../../../dev/testing/test-phone';
import { insertActionLog } from '../../database/repositories/action-log-repository';
import { saveNight } from '../../database/repositories/night-repository';
import { replaceStageSegments } from '../../database/repositories/stage-repository';
import { Screen } from '../../ui/Screen';

jest.mock('expo-haptics');

/** Opens a night from 23:00 whose plot is one point wide per minute. */
async function openNightChart() {
  const { phone, services, runAction, openPath } = await renderApp();
  const night = createNight();
  await runAction(() => phone.clock.advanceTo(parseTime('23:30')));
  await runAction(() =>
    services.database.write(async (transaction) => {
      await saveNight(transaction, night);
      await replaceStageSegments(transaction, night.id, [
        createSleepSample('core', '23:00', '01:08'),
        createSleepSample('deep', '01:08', '01:34'),
        createSleepSample('rem', '02:00', '07:20'),
      ]);
      await insertActionLog(transaction, [
        createActionLogEntry('lamp', '23:10', { startValue: 30, endValue: 0 }),
        createActionLogEntry('thermostat', '23:10', { startValue: 21, endValue: 18 }),
      ]);
    }),
  );
  await openPath(`/night/${night.id}`);
  const layout = { width: GUTTER_WIDTH + night.inBedMin };
  fireEvent(await screen.findByText('You and your room'), 'layout', { nativeEvent: { layout } });
}

function scrubTo(x) {
  act(() => getByGestureTestId('scrub').handlers.onUpdate({ x }));
}

describe('scrubbing the night chart', () => {
  beforeEach(openNightChart);

  it('reads out the stage and the room under the finger', () => {
    scrubTo(140);

    expect(screen.getByText('Deep sleep, 1:08–1:34 AM')).toBeOnTheScreen();
    expect(screen.getByText('Lamp off · Room 18°')).toBeOnTheScreen();
  });

  it('reads out the time where no stage was recorded', () => {
    scrubTo(165.5);

    expect(screen.getByText('1:45 AM')).toBeOnTheScreen();
  });

  it('stays on the last stage when the finger leaves the plot', () => {
    scrubTo(900);

    expect(screen.getByText('REM sleep, 2:00–7:20 AM')).toBeOnTheScreen();
  });

  it('plays a haptic only at a stage boundary', () => {
    scrubTo(100);
    selectionAsync.mockClear();

    [110, 120, 130, 140].forEach(scrubTo);

    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  it('renders neither the screen nor the plot again', () => {
    // A render of a component's parent gives it a new props object.
    const screenProps = screen.UNSAFE_getAllByType(Screen).at(-1).props;
    const plotProps = screen.UNSAFE_getByType(NightPlot).props;

    [100, 140, 300].forEach(scrubTo);

    expect(screen.UNSAFE_getAllByType(Screen).at(-1).props === screenProps).toBe(true);
    expect(screen.UNSAFE_getByType(NightPlot).props === plotProps).toBe(true);
  });
});

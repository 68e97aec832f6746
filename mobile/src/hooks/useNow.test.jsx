import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';

import { renderScreen } from '../../test/render';
import { navigationRef } from '../services/navigator';
import { noteServerTime, useClockStore } from '../stores/clock';
import { useNow } from './useNow';

function Clock({ stepMs }) {
  return <Text>{new Date(useNow(stepMs)).toISOString().slice(11, 19)}</Text>;
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-02-01T09:00:00Z') }));

afterEach(() => {
  act(() => useClockStore.setState({ offset: 0 }));
  jest.useRealTimers();
});

test("it follows the server's clock and not the phone's", () => {
  render(<Clock />);
  act(() => noteServerTime(Date.parse('2027-02-01T12:30:00Z')));
  act(() => jest.advanceTimersByTime(2000));
  expect(screen.getByText('12:30:02')).toBeOnTheScreen();
});

test('it redraws its caller only when the step turns over', () => {
  const onRender = jest.fn();
  render(
    <Profiler id="clock" onRender={onRender}>
      <Clock stepMs={60_000} />
    </Profiler>,
  );
  for (let second = 0; second < 90; second += 1) act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByText('09:01:00')).toBeOnTheScreen();
  expect(onRender).toHaveBeenCalledTimes(2);
});

test('it stands still behind another screen, and catches up on return', async () => {
  await renderScreen(<Clock />);
  act(() => navigationRef.navigate('Previous'));
  act(() => jest.advanceTimersByTime(5000));
  expect(screen.getByText('09:00:00', { includeHiddenElements: true })).toBeOnTheScreen();
  act(() => navigationRef.goBack());
  act(() => jest.advanceTimersByTime(50));
  expect(screen.getByText('09:00:05')).toBeOnTheScreen();
});

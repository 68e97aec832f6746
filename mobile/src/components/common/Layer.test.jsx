import { act, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';

import { press, renderScreen } from '../../../test/render';
import { navigationRef } from '../../services/navigator';
import { addToBanner } from '../../stores/alerts';
import { showToast } from '../../stores/toast';
import { Button } from './Button';
import { Layer } from './Layer';

function Steps() {
  const [step, setStep] = useState(1);
  return (
    <Layer key={step}>
      <Button label={`Step ${step}`} onPress={() => setStep(step + 1)} />
    </Layer>
  );
}

const showToastAndAlert = () =>
  act(() => {
    showToast('Saved');
    addToBanner([{ kind: 'message', title: 'Message from Huda', body: 'Hello' }]);
  });

test('a toast and an alert show once, over what is open', async () => {
  await renderScreen(<Steps />);
  await screen.findByText('Step 1');
  showToastAndAlert();
  for (const text of ['Saved', 'Message from Huda']) {
    expect(within(screen.UNSAFE_getByType(Modal)).getByText(text)).toBe(screen.getByText(text));
  }
});

test('opening another gives a toast and an alert no more time', async () => {
  await renderScreen(<Steps />);
  await screen.findByText('Step 1');
  jest.useFakeTimers();
  const noticesAfter = (ms) => {
    act(() => jest.advanceTimersByTime(ms));
    return screen.queryAllByText(/Saved|Message from Huda/).length;
  };
  showToastAndAlert();
  const counts = [noticesAfter(2000)];
  await press('Step 1');
  counts.push(...[1000, 1000, 1500].map(noticesAfter));
  jest.useRealTimers();
  expect(counts).toEqual([2, 2, 1, 0]);
});

test('it steps aside for another screen, and comes back as it was', async () => {
  await renderScreen(<Steps />);
  await press('Step 1');
  await screen.findByText('Step 2');
  act(() => navigationRef.navigate('Previous'));
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  act(() => navigationRef.goBack());
  await screen.findByText('Step 2');
});

test('on iOS the next one waits until the last has faded out', async () => {
  await renderScreen(<Steps />);
  await screen.findByText('Step 1');
  jest.useFakeTimers();
  await press('Step 1');
  expect(screen.queryAllByText('Step 2')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
  act(() => jest.advanceTimersByTime(500));
  jest.useRealTimers();
  expect(screen.getByText('Step 2')).toBeOnTheScreen();
});

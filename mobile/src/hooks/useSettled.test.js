import { act, renderHook } from '@testing-library/react-native';

import { useSettled } from './useSettled';

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test('buttons that have just moved take no taps for the length of a double tap', () => {
  const { result, rerender } = renderHook(useSettled, { initialProps: 'reem,huda' });
  expect(result.current).toBe(true);

  rerender('huda');
  act(() => jest.advanceTimersByTime(300));
  expect(result.current).toBe(false);
  act(() => jest.advanceTimersByTime(200));
  expect(result.current).toBe(true);
});

import { act, renderHook } from '@testing-library/react-native';

import { useCanPresentModal } from './useCanPresentModal';

jest.useFakeTimers();

it('presents a modal at once after an earlier one has closed', () => {
  renderHook(useCanPresentModal).unmount();

  expect(renderHook(useCanPresentModal).result.current).toBe(true);
});

it('presents a modal that replaces another after 100 ms', () => {
  const replacedModal = renderHook(useCanPresentModal);
  const { result } = renderHook(useCanPresentModal);
  replacedModal.unmount();
  expect(result.current).toBe(false);

  act(() => jest.advanceTimersByTime(100));

  expect(result.current).toBe(true);
});

import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, renderHook, screen, waitFor } from '@testing-library/react-native';
import { useLocate } from '../../src/ui/hooks/useLocation';
import { pressButton } from './support/queries';
import { RangeForm } from './support/RangeForm';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestForegroundPermissionsAsync: async () => ({ granted: false }),
}));

test('saves limits of -25 and -15', async () => {
  const onSave = jest.fn();
  render(<RangeForm onSave={onSave} />);
  fireEvent.changeText(screen.getByLabelText('Minimum (°C)'), '-25');
  fireEvent.changeText(screen.getByLabelText('Maximum (°C)'), '-15');
  await pressButton('Save');
  expect(onSave.mock.lastCall[0].shipment).toMatchObject({ temp_min: -25, temp_max: -15 });
});

test('hides "current location" after the user denies the permission', async () => {
  const { result } = renderHook(useLocate);
  await waitFor(() => expect(result.current).not.toBeNull());
  await act(() => result.current());
  expect(result.current).toBeNull();
});

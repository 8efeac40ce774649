import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Modal } from 'react-native';
import { openInMaps } from '../../src/data/device/location';
import { MomentField } from '../../src/ui/components/shipments/MomentField';
import { renderDialog } from './support/dialog';
import { getAllProps, pressButton } from './support/queries';
import { RangeForm } from './support/RangeForm';
import { renderPacificRoute } from './support/routeMap';

test.each(['Minimum (°C)', 'Maximum (°C)'])('%s uses a keyboard with a minus key', (label) => {
  render(<RangeForm />);
  expect(screen.getByLabelText(label).props.keyboardType).toBe('numbers-and-punctuation');
});

test('the start time comes from the inline date and time picker', () => {
  const onChange = jest.fn();
  const selectedDate = new Date(2027, 0, 6, 9, 30);
  render(<MomentField label="Start" value={0} onChange={onChange} />);
  fireEvent(screen.getByLabelText('Start'), 'valueChange', {}, selectedDate);
  expect(onChange).toHaveBeenCalledWith(selectedDate.getTime());
});

test('openInMaps opens Apple Maps', async () => {
  await openInMaps({ lat: 50, lng: 190 });
  expect(Linking.openURL).toHaveBeenCalledWith('https://maps.apple.com/?ll=50,-170&q=Tracker');
});

test('the map renders without a Google Maps key', async () => {
  await renderPacificRoute({ hasAndroidMapKey: false });
  expect(getAllProps('MapView')).toMatchObject([{ mapType: 'standard' }]);
});

test('a dialog resolves only after its modal is dismissed', async () => {
  const onResolved = renderDialog();
  await pressButton('Delete');
  expect(onResolved).not.toHaveBeenCalled();
  await act(async () => screen.UNSAFE_getByType(Modal).props.onDismiss());
  expect(onResolved).toHaveBeenCalledWith(true);
});

import { expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { openInMaps } from '../../src/data/device/location';
import { MomentField } from '../../src/ui/components/shipments/MomentField';
import { renderDialog } from './support/dialog';
import { getAllProps, pressButton } from './support/queries';
import { RangeForm } from './support/RangeForm';
import { renderPacificRoute } from './support/routeMap';
import { pushOtherScreen } from './support/TestScreen';

test.each(['Minimum (°C)', 'Maximum (°C)'])('%s uses the signed numeric keyboard', (label) => {
  render(<RangeForm />);
  expect(screen.getByLabelText(label).props.keyboardType).toBe('numeric');
});

test('the start time comes from the date dialog followed by the time dialog', async () => {
  const onChange = jest.fn();
  const selectionByMode = { date: new Date(2027, 0, 6), time: new Date(2027, 0, 6, 9, 30) };
  DateTimePickerAndroid.open.mockImplementation(({ mode, onValueChange }) => onValueChange({}, selectionByMode[mode]));
  render(<MomentField label="Start" value={0} onChange={onChange} />);
  await pressButton(/^Start/);
  expect(onChange.mock.calls).toEqual([[selectionByMode.time.getTime()]]);
});

test('openInMaps opens a geo URI', async () => {
  await openInMaps({ lat: 50, lng: 190 });
  expect(Linking.openURL).toHaveBeenCalledWith('geo:50,-170?q=50,-170');
});

test('the map disables the Google base layer', async () => {
  await renderPacificRoute();
  expect(getAllProps('MapView')).toMatchObject([{ mapType: 'none' }]);
});

test('coordinates replace the map when there is no Google Maps key', async () => {
  await renderPacificRoute({ hasAndroidMapKey: false });
  expect(getAllProps('MapView')).toEqual([]);
  expect(screen.getByText('50.0000, -170.0000')).toBeOnTheScreen();
});

test('the map unmounts while its screen is not focused', async () => {
  await renderPacificRoute();
  pushOtherScreen();
  expect(getAllProps('MapView')).toEqual([]);
});

test('a dialog resolves as soon as it is answered', async () => {
  const onResolved = renderDialog();
  await pressButton('Delete');
  expect(onResolved).toHaveBeenCalledWith(true);
});

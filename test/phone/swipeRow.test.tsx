import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SwipeRow } from '../../src/ui/components/trackers/SwipeRow';

const closeAction = { label: 'Close trip', onPress: jest.fn() };
const relaunchAction = { label: 'Relaunch', onPress: jest.fn() };

beforeEach(() => {
  render(
    <SwipeRow actions={{ leading: [closeAction], trailing: [relaunchAction] }} open={null} onOpen={jest.fn()}>
      <Text>Vaccines</Text>
    </SwipeRow>,
  );
});

test('exposes the actions of both sides to screen readers', () => {
  const { accessibilityActions } = screen.getByRole('button').props;
  expect(accessibilityActions.map(({ label }) => label)).toEqual(['Close trip', 'Relaunch']);
});

test('runs only the action that a screen reader selects', () => {
  fireEvent(screen.getByRole('button'), 'accessibilityAction', { nativeEvent: { actionName: 'Relaunch' } });
  expect(relaunchAction.onPress).toHaveBeenCalledTimes(1);
  expect(closeAction.onPress).not.toHaveBeenCalled();
});

import { expect, test } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { connection } from '../../src/data/session/connection';
import { OfflineAnnouncer } from '../../src/ui/components/shell/OfflineAnnouncer';
import { FieldFrame } from '../../src/ui/primitives/FieldFrame';
import { Notice } from '../../src/ui/primitives/Notice';

test('a notice is announced to screen readers', () => {
  render(<Notice text="Incorrect user ID or password" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Incorrect user ID or password');
});

test('a field error is announced with its label', () => {
  render(<FieldFrame label="Name" error="Enter a name" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Name: Enter a name');
});

test('the offline state is announced', () => {
  connection.setState({ offline: true });
  render(<OfflineAnnouncer />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Offline');
});

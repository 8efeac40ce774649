import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Sheet } from '../../src/ui/components/shell/Sheet';
import { pushOtherScreen, TestScreen } from './support/TestScreen';

test('a sheet unmounts its modal when another screen is pushed', () => {
  render(<Sheet title="Origin" />, { wrapper: TestScreen });
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(1);
  pushOtherScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

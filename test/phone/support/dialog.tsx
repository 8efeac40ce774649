import { jest } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { DialogView } from '../../../src/ui/components/shell/DialogView';
import { confirm } from '../../../src/ui/hooks/useDialog';
import { TrashIcon } from '../../../src/ui/theme/icons';

/** Renders a confirmation dialog with a "Delete" button. Returns a mock that receives the result of `confirm`. */
export function renderDialog() {
  const onResolved = jest.fn();
  confirm({ icon: TrashIcon, title: 'Delete this shipment?', message: '', confirmLabel: 'Delete' }).then(onResolved);
  render(<DialogView />);
  return onResolved;
}

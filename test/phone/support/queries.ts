import { act, fireEvent, screen } from '@testing-library/react-native';

export function pressButton(label) {
  return act(async () => fireEvent.press(screen.getByLabelText(label)));
}

/** Returns the props of every rendered instance of the mocked native component `typeName`. */
export function getAllProps(typeName) {
  return screen.UNSAFE_queryAllByType(typeName).map(({ props }) => props);
}

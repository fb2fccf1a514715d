import { act, fireEvent, screen } from '@testing-library/react-native';

export function listTodoTexts() {
  return screen.queryAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

/** Fires the Return key of a text field. */
export async function submitField(field) {
  await act(async () => {
    fireEvent(field, 'submitEditing');
  });
}

export async function scrollToOffset(scrollView, y) {
  await act(async () => {
    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { x: 0, y } } });
  });
}

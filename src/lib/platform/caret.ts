import type { TextInput } from 'react-native';

export function placeCaret(input: TextInput, offset: number): void {
  input.focus();
  input.setSelection(offset, offset);
}

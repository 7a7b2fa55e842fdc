import type * as device from './caret';

export const placeCaret: typeof device.placeCaret = (input, offset) => {
  const field = input as unknown as HTMLTextAreaElement;
  field.setSelectionRange(offset, offset);
  field.focus();
};

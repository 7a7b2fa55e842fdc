// The Android half of the package asks for its native modules as soon as it is imported.
export { View as default } from 'react-native';

export const DateTimePickerAndroid = { open: jest.fn(), dismiss: jest.fn(async () => true) };

export interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  /** A `Day` or a `Time`, by the mode. */
  value: string | undefined;
  onChange(value: string): void;
  testID?: string;
}

export interface WebPageProps {
  url: string;
  onLoad(): void;
  onError(): void;
}

/** The platform's picker is open for as long as the component is mounted. */
export interface TimePickerProps {
  /** `HH:mm`. */
  time: string;
  onConfirm(time: string): void;
  onCancel(): void;
}

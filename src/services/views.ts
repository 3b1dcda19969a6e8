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

/** The platform's picker is open for as long as the component is mounted. */
export interface DatePickerProps {
  /** `yyyy-MM-dd`, as is `maxDate`. */
  date: string;
  maxDate: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

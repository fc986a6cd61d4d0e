/** All days are `YYYY-MM-DD`. */
export interface DatePickerProps {
  day: string;
  min?: string;
  max?: string;
  onPick: (day: string) => void;
}

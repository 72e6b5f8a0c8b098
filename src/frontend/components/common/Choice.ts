export interface Choice<Value> {
  value: Value;
  label: string;
}

/** What every pick-one control takes. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

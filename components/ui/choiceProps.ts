/** The props of any control that picks one of several values. */
export interface ChoiceProps<Value> {
  label: string;
  values: readonly Value[];
  selected: NoInfer<Value>;
  getLabel(value: NoInfer<Value>): string;
  onSelect(value: NoInfer<Value>): void;
}

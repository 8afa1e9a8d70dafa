/** What the phone's slider and its web twin take. */
export interface SliderProps {
  readonly name: string;
  readonly value: number;
  readonly valueText: string;
  readonly range: { readonly min: number; readonly max: number; readonly step: number };
  readonly onChange: (value: number) => void;
}

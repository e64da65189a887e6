import type { ReactElement, ReactNode } from 'react';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <section className="control-section" aria-label={title}>
      <h3>{title}</h3>
      {children}
    </section>
  );
}

export function Row({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  return (
    <div className="control-row" role="group" aria-label={label}>
      {label !== undefined && <span className="spacer">{label}</span>}
      {children}
    </div>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <label className="control-row">
      <span className="spacer">{label}</span>
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

interface ChoiceProps<Value> {
  label: string;
  /** Each value, by its label. */
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function Choice<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <Row label={props.label}>
      {Object.entries(props.options).map(([label, value]) => (
        <button
          key={label}
          aria-pressed={value === props.value}
          onClick={() => props.onChange(value)}
        >
          {label}
        </button>
      ))}
    </Row>
  );
}

import {type FormEvent, useState} from 'react';

interface ToggleProps {
  label: string;
  initialValue: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({label, initialValue, onChange}: ToggleProps) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        defaultChecked={initialValue}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}

interface SelectProps<Value> {
  label: string;
  options: Record<string, Value>;
  initialValue: Value;
  onChange: (value: Value) => void;
}

export function Select<Value>({
  label,
  options,
  initialValue,
  onChange,
}: SelectProps<Value>) {
  const names = Object.keys(options);
  return (
    <label>
      {label}
      <select
        defaultValue={names.find(name => options[name] === initialValue)}
        onChange={event => onChange(options[event.target.value]!)}>
        {names.map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}

interface TextActionProps {
  label: string;
  action: string;
  initialValue: string;
  /** Returns the reason if the action is not possible now. */
  onSubmit: (value: string) => string | void;
}

export function TextAction({
  label,
  action,
  initialValue,
  onSubmit,
}: TextActionProps) {
  const [value, setValue] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    setErrorMessage(onSubmit(value) || undefined);
  }

  return (
    <>
      <form onSubmit={handleSubmit}>
        <label>
          {label}
          <input
            type="text"
            value={value}
            onChange={event => setValue(event.target.value)}
          />
        </label>
        <button>{action}</button>
      </form>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}

import { useId, useState, type ReactNode } from 'react';

type SectionProps = { title: string; aside?: ReactNode; children: ReactNode };

export function Section({ title, aside, children }: SectionProps) {
  return (
    <section aria-label={title}>
      <div className="row">
        <h2>{title}</h2>
        {aside}
      </div>
      {children}
    </section>
  );
}

/** For each setting, its name and then the name of each of its choices. */
export type Labels<Settings extends Record<string, string>> = {
  [Name in keyof Settings]: [string, Record<Settings[Name], string>];
};

type ChoiceProps = {
  label: string;
  choices: Record<string, string>;
  chosen: string | undefined;
  onChoose(choice: string): void;
};

function Choice({ label, choices, chosen, onChoose }: ChoiceProps) {
  const id = useId();
  return (
    <div className="row" role="radiogroup" aria-labelledby={id}>
      <span id={id}>{label}</span>
      <div className="segments">
        {Object.entries(choices).map(([choice, words]) => (
          <label key={choice}>
            <input
              type="radio"
              name={id}
              checked={choice === chosen}
              onChange={() => onChoose(choice)}
            />
            {words}
          </label>
        ))}
      </div>
    </div>
  );
}

type SettingsProps<Values extends Record<string, string>> = {
  labels: Labels<Values>;
  values: NoInfer<Values>;
  onChange(change: Partial<Values>): void;
};

export function Settings<Values extends Record<string, string>>({
  labels,
  values,
  onChange,
}: SettingsProps<Values>) {
  return Object.entries(labels).map(([name, [label, choices]]) => (
    <Choice
      key={name}
      label={label}
      choices={choices}
      chosen={values[name]}
      onChoose={choice => onChange({ [name]: choice } as Partial<Values>)}
    />
  ));
}

export function Copyable({ text }: { text: string }) {
  const [isCopied, setCopied] = useState(false);
  return (
    <button
      className="copyable"
      onClick={() =>
        navigator.clipboard.writeText(text).then(() => setCopied(true))
      }
      onBlur={() => setCopied(false)}
    >
      <b>{text}</b> {isCopied ? 'Copied' : 'Copy'}
    </button>
  );
}

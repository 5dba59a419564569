import type { NameRule } from '../../../library/names';
import { NamesPrompt } from './NamesPrompt';

interface Props {
  title: string;
  fieldLabel: string;
  initialName?: string;
  rules: NameRule;
  saveLabel: string;
  /** If it rejects, the prompt stays open with the reason and all that was typed. */
  onSave(name: string): Promise<unknown>;
}

export function NamePrompt({ fieldLabel, initialName = '', rules, onSave, ...sheet }: Props) {
  return (
    <NamesPrompt
      {...sheet}
      fields={[{ label: fieldLabel, initial: initialName, rules }]}
      onSave={([name]) => onSave(name!)}
    />
  );
}

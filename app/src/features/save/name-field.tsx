import type { ReactNode } from 'react';
import { TextField } from '@/ui/text-field';
import { nameProblem } from '../library/file-names';

export function NameField({ name, onChange }: { name: string; onChange(name: string): void }): ReactNode {
  return (
    <TextField
      label="File name"
      value={name}
      error={nameProblem(name)}
      onChangeText={onChange}
      selectTextOnFocus
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

import type { FieldValue } from '#contract/markup';
import type { Destination } from '#contract/viewer';
import type { Box } from './page-geometry';

export type LinkTarget =
  { kind: 'address'; url: string } | { kind: 'place'; to: Destination } | { kind: 'note'; text: string };

export interface Link {
  box: Box;
  target: LinkTarget;
}

interface Widget {
  name: string;
  label: string;
  box: Box;
  /** 0 where the form leaves it to the reader. */
  fontSize: number;
  /** As saved in the file. */
  value: FieldValue;
}

export type FormField = Widget &
  (
    | { kind: 'text'; multiline: boolean; comb: boolean; maxLength: number; alignment: number }
    | { kind: 'checkbox' | 'radio'; exportValue: string }
    | { kind: 'choice'; multiple: boolean; options: { exportValue: string; displayValue: string }[] }
  );

export interface PageAnnotations {
  links: Link[];
  fields: FormField[];
}

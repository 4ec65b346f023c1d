import type { Glyph } from '@/ui/icon';

export interface Tool {
  title: string;
  detail: string;
  icon: Glyph;
  route: string;
  /** Offered in a PDF's menu too; the route then gets the document's `id`. */
  takesDocument?: boolean;
}

export const TOOLS: Tool[] = [];

import { useEffect } from 'react';
import { reportError } from '@/platform/report-error';
import { warmWorkbench } from './workbench';

/** Starts the engine while the user fills in a tool's form, and again for a new `input`, since it stops when idle. */
export function useWarmWorkbench(input?: unknown): void {
  useEffect(() => void warmWorkbench().catch(reportError), [input]);
}

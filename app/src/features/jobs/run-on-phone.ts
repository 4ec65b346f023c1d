import { files } from '@/platform/files';
import { withWorkbench } from '@/workbench/workbench';
import { resultUriOf } from './job-records';
import type { JobResult, JobRun } from './job-run';

export async function runOnPhone({ job, signal, password, input, report }: JobRun): Promise<JobResult> {
  const { target } = job;
  const document = await input();
  const context = { signal, progress: (fraction: number) => report('processing', fraction) };
  context.progress(0);
  if (!target) throw new Error('This job cannot run on the phone');

  return withWorkbench({ urgency: 'work', ...context }, async ({ lend, call, uriOf }) => {
    const { result, report: conversion } = await call('convert', {
      file: await lend(document),
      target,
      password,
    });
    await files.move(uriOf(result), resultUriOf(job));
    return { hasFile: true, conversion };
  });
}

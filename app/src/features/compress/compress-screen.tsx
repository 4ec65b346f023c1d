import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Loading } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { useJob } from '../jobs/job-records';
import { UnfinishedJob } from '../jobs/unfinished-job';
import { CompressForm } from './compress-form';
import { CompressedResult } from './compressed-result';
import { describeGoal } from './goals';
import { NothingKept } from './nothing-kept';

/** `id` is a PDF to start with; `job` is a compression to follow. */
export function CompressScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; job?: string }>();
  const job = useJob(params.job);
  if (job === null || !params.job) return <CompressForm documentId={params.id} />;
  if (!job) {
    return (
      <Screen title="Compress">
        <Loading label="Loading the compression" />
      </Screen>
    );
  }
  const report = job.compression;
  if (!report) return <UnfinishedJob job={job} title="Compress" detail={describeGoal(job)} />;
  if (report.outcome === 'compressed') return <CompressedResult job={job} report={report} />;
  return <NothingKept job={job} report={report} />;
}

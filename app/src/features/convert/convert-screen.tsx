import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Loading } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { useJob } from '../jobs/job-records';
import { ConversionView } from './conversion-view';
import { ConvertForm } from './convert-form';

/** `id` is a PDF to start with; `job` is a conversion to follow. */
export function ConvertScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; job?: string }>();
  const job = useJob(params.job);
  if (job) return <ConversionView job={job} />;
  if (job === null || !params.job) return <ConvertForm documentId={params.id} />;
  return (
    <Screen title="Convert">
      <Loading label="Loading the conversion" />
    </Screen>
  );
}

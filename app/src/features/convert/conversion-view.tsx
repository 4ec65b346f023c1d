import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import type { Job } from '@/db/job-tables';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { retryJob } from '../jobs/job-actions';
import { JobProgress } from '../jobs/job-progress';
import { isActive } from '../jobs/job-records';
import { cancelJob } from '../jobs/job-runner';
import { describeDocument } from '../library/document-menu';
import { DocumentThumbnail } from '../library/document-thumbnail';
import { useDocument } from '../library/documents';
import { FILE_KINDS } from '../library/file-names';
import { openDocument } from '../library/open-document';
import { showShareSheet } from '../share/share-sheet';
import { noticesFor } from './conversion-notices';

const backToForm = ({ inputDocumentId }: Job): void =>
  router.setParams({ id: inputDocumentId, job: undefined });

function Converted({ job, format }: { job: Job; format: string }): ReactNode {
  const output = useDocument(job.outputDocumentId);
  return (
    <Screen
      title="Convert"
      footer={
        output && (
          <>
            <Button label="Open" icon={ExternalLink} onPress={() => openDocument(output)} />
            <Button label="Share" icon={Share} kind="secondary" onPress={() => showShareSheet([output])} />
          </>
        )
      }
    >
      <Text role="heading" variant="display">
        Your {format} file is ready
      </Text>
      {output && (
        <Section title="Saved in Outputs">
          <Row
            leading={<DocumentThumbnail document={output} />}
            title={output.name}
            detail={describeDocument(output)}
          />
        </Section>
      )}
      {output === null && (
        <Notice title="It has since been deleted" detail="Convert the PDF again to get it back." />
      )}
      {job.conversion &&
        noticesFor(job.conversion).map((notice) => <Notice key={notice.title} {...notice} />)}
      <Button label="Convert another" kind="plain" onPress={() => backToForm(job)} />
    </Screen>
  );
}

export function ConversionView({ job }: { job: Job }): ReactNode {
  const input = useDocument(job.inputDocumentId);
  const format = FILE_KINDS[job.target ?? 'docx'].label;
  if (job.state === 'done') return <Converted job={job} format={format} />;

  const footer = isActive(job) ? (
    <Button label="Cancel" kind="secondary" onPress={() => cancelJob(job.id)} />
  ) : (
    <>
      <Button label="Retry" onPress={async () => router.setParams({ job: await retryJob(job.id) })} />
      <Button label="Choose again" kind="plain" onPress={() => backToForm(job)} />
    </>
  );
  return (
    <Screen title="Convert" footer={footer}>
      <Row
        leading={input && <DocumentThumbnail document={input} />}
        title={job.inputName}
        detail={`To ${format}`}
      />
      {isActive(job) && <JobProgress job={job} />}
      {job.error && <Notice danger title={job.error} detail="Your PDF is unchanged." />}
      {job.state === 'cancelled' && <Notice title="Cancelled" detail="Your PDF is unchanged." />}
    </Screen>
  );
}

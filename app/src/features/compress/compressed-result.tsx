import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CompressionReport } from '#contract/jobs';
import type { Job } from '@/db/job-tables';
import { untilUnheld } from '@/storage/file-holds';
import { Button } from '@/ui/button';
import { formatSize } from '@/ui/format';
import { Notice } from '@/ui/notice';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { discardResult, keepResult } from '../jobs/job-actions';
import { resultUriOf } from '../jobs/job-records';
import { backToForm } from '../jobs/unfinished-job';
import { describeDocument } from '../library/document-menu';
import { DocumentThumbnail } from '../library/document-thumbnail';
import { useDocument } from '../library/documents';
import { stemOf } from '../library/file-names';
import { openDocument } from '../library/open-document';
import { leaveWithSaved } from '../save/saved-sheet';
import { percentSaved } from './goals';
import { PageComparison } from './page-comparison';

function Figure({ label, value, isMain }: { label: string; value: string; isMain?: boolean }): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text variant="label" colour="muted">
        {label}
      </Text>
      <Text variant="title" colour={isMain ? 'accent' : 'ink'}>
        {value}
      </Text>
    </View>
  );
}

/** What became of a result that is no longer waiting. */
function Settled({ job }: { job: Job }): ReactNode {
  const output = useDocument(job.outputDocumentId);
  if (output === undefined) return null;
  if (!output)
    return (
      <Notice
        title="The smaller copy is gone"
        detail="It was discarded or deleted. Your original is unchanged."
      />
    );
  return (
    <Section title="Saved in Outputs">
      <Row
        leadsOn
        leading={<DocumentThumbnail document={output} />}
        title={output.name}
        detail={describeDocument(output)}
        onPress={() => openDocument(output)}
      />
    </Section>
  );
}

export function CompressedResult({ job, report }: { job: Job; report: CompressionReport }): ReactNode {
  const input = useDocument(job.inputDocumentId);
  const [deciding, setDeciding] = useState<'keep' | 'discard'>();

  async function decide(choice: 'keep' | 'discard'): Promise<void> {
    setDeciding(choice);
    try {
      await untilUnheld(resultUriOf(job));
      if (choice === 'keep') leaveWithSaved([await keepResult(job, `${stemOf(job.inputName)} compressed`)]);
      else await discardResult(job).then(() => backToForm(job));
    } finally {
      setDeciding(undefined);
    }
  }

  const footer = job.resultUri ? (
    <View style={styles.buttons}>
      <Button
        label="Discard"
        kind="secondary"
        disabled={Boolean(deciding)}
        style={styles.button}
        onPress={() => decide('discard')}
      />
      <Button
        label="Keep"
        busy={deciding === 'keep'}
        disabled={Boolean(deciding)}
        style={styles.button}
        onPress={() => decide('keep')}
      />
    </View>
  ) : (
    <Button label="Compress again" kind="secondary" onPress={() => backToForm(job)} />
  );
  return (
    <Screen title="Compress" footer={footer}>
      <View style={styles.figures}>
        <Figure label="Original" value={formatSize(report.originalBytes)} />
        <Figure label="Compressed" value={formatSize(report.resultBytes)} />
        <Figure label="Saved" value={`${percentSaved(report)}%`} isMain />
      </View>
      {job.resultUri && report.breaksSignature && (
        <Notice
          title="The digital signature will not hold"
          detail="Send the original wherever the signature matters."
        />
      )}
      {job.resultUri && input && !deciding && (
        <PageComparison job={job} input={input} firstPage={report.mostChangedPage ?? 1} />
      )}
      {!job.resultUri && !deciding && <Settled job={job} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.l },
  buttons: { flexDirection: 'row', gap: space.m },
  button: { flex: 1 },
});

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Job } from '@/db/job-tables';
import { Button } from '@/ui/button';
import { formatDate } from '@/ui/format';
import { type Glyph, Icon } from '@/ui/icon';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';
import { type ColourName, space, useColours } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { FILE_KINDS } from '../library/file-names';
import { retryJob } from './job-actions';
import { STATE_LABELS } from './job-progress';
import { isActive } from './job-records';
import { cancelJob } from './job-runner';
import { showJob } from './show-job';

const MARKS: Partial<Record<Job['state'], { glyph: Glyph; colour: ColourName }>> = {
  done: { glyph: CircleCheck, colour: 'accent' },
  failed: { glyph: CircleAlert, colour: 'danger' },
  cancelled: { glyph: CircleSlash, colour: 'muted' },
};

function noteOn({ error, resultUri, compression }: Job): string | null {
  if (resultUri) return 'Tap to keep or discard the result';
  return compression?.outcome === 'already-optimised' ? 'Already optimised' : error;
}

export function JobRow({ job }: { job: Job }): ReactNode {
  const { id, state, inputName, target } = job;
  const task = target ? `To ${FILE_KINDS[target].label}` : 'Compress';
  const note = noteOn(job);
  return (
    <View role="listitem" style={[styles.row, { borderColor: useColours().rule }]}>
      <Touchable onPress={() => showJob(job)} style={styles.main}>
        <Icon {...(MARKS[state] ?? { glyph: Clock, colour: 'accent' })} />
        <View style={styles.texts}>
          <Text numberOfLines={2}>{inputName}</Text>
          <Text variant="detail" colour="muted">
            {[STATE_LABELS[state], task, ...(isActive(job) ? [] : [formatDate(job.createdAt)])].join(' · ')}
          </Text>
          {isActive(job) && <ProgressBar label={STATE_LABELS[state]} fraction={job.progress / 100} />}
          {note && (
            <Text variant="detail" colour={job.error ? 'danger' : 'accent'}>
              {note}
            </Text>
          )}
        </View>
      </Touchable>
      {isActive(job) && <Button label="Cancel" kind="plain" onPress={() => cancelJob(id)} />}
      {!isActive(job) && state !== 'done' && (
        <Button label="Retry" kind="plain" onPress={() => retryJob(id)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.margin,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  main: { flex: 1, flexDirection: 'row', gap: space.l, paddingVertical: space.m },
  texts: { flex: 1 },
});

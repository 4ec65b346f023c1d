import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { messageOf } from '#contract/errors';
import { files } from '@/platform/files';
import { newDraftFolder } from '@/storage/drafts';
import { Button } from '@/ui/button';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { startForegroundTimer } from '@/workbench/foreground-timer';
import { SandboxPage } from '@/workbench/sandbox-page';
import { CHECKS, type StartViewer } from './checks';

type Outcome = { state: 'running' } | { state: 'passed' | 'failed'; detail: string };
type ViewerEvents = Omit<ComponentProps<typeof SandboxPage>, 'page' | 'title'>;

const TIME_LIMIT_MS = 90_000;
const ICONS = { running: Circle, passed: CircleCheck, failed: CircleAlert };

async function runCheck(check: (typeof CHECKS)[string], startViewer: StartViewer): Promise<Outcome> {
  const [started, folder, cancellation] = [Date.now(), newDraftFolder('private'), new AbortController()];
  const timer = startForegroundTimer(TIME_LIMIT_MS, () => cancellation.abort());
  const timedOut = new Promise((_, reject) =>
    cancellation.signal.addEventListener('abort', () => reject(new Error('No answer'))),
  );
  try {
    await Promise.race([timedOut, check({ folder, signal: cancellation.signal, startViewer })]);
    await files.remove(folder);
    return { state: 'passed', detail: `Works · ${Date.now() - started} ms` };
  } catch (error) {
    return { state: 'failed', detail: `Failed · ${messageOf(error)}` };
  } finally {
    timer.stop();
  }
}

export function SelfCheckScreen(): ReactNode {
  const [outcomes, setOutcomes] = useState<Record<string, Outcome>>({});
  const [viewer, setViewer] = useState<ViewerEvents | null>(null);
  const isRunning = Object.values(outcomes).some(({ state }) => state === 'running');

  const startViewer: StartViewer = (onMessage) =>
    new Promise((onReady, onUnavailable) => {
      setViewer({
        onMessage,
        onReady,
        onUnavailable,
        onLost: () => onUnavailable(new Error('The system ended the page')),
      });
    });

  async function runAll(): Promise<void> {
    setOutcomes({});
    for (const [name, check] of Object.entries(CHECKS)) {
      setOutcomes((before) => ({ ...before, [name]: { state: 'running' } }));
      const outcome = await runCheck(check, startViewer);
      setOutcomes((before) => ({ ...before, [name]: outcome }));
      setViewer(null);
    }
  }

  return (
    <Screen title="Self-check" footer={<Button label="Run the check" busy={isRunning} onPress={runAll} />}>
      <Text colour="muted">
        Tries each part of the app on this device, with a sample of its own. Your files are not touched.
      </Text>
      <View>
        {Object.keys(CHECKS).map((name) => {
          const outcome = outcomes[name];
          const detail = outcome?.state === 'running' ? 'Checking…' : (outcome?.detail ?? 'Not checked');
          return (
            <Row
              key={name}
              title={name}
              detail={detail}
              icon={ICONS[outcome?.state ?? 'running']}
              danger={outcome?.state === 'failed'}
            />
          );
        })}
      </View>
      {viewer && (
        <View style={styles.viewer}>
          <SandboxPage page="viewer" title="Sample document" {...viewer} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ viewer: { height: 160 } });

import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Level } from '#contract/jobs';
import { useIsOffline } from '@/remote/network';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Columns } from '@/ui/columns';
import { Notice } from '@/ui/notice';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { space } from '@/ui/theme';
import { useWarmWorkbench } from '@/workbench/use-warm-workbench';
import { useDocument } from '../library/documents';
import { PdfField } from '../library/pdf-field';
import { useServerUrl } from '../settings/server-address';
import { LEVEL_TEXTS, typedBytes, type Unit } from './goals';
import { needsServer, PHONE_MEGABYTES, startCompression } from './start-compression';

const UNITS = (['KB', 'MB'] as const).map((unit) => ({ value: unit, label: unit }));
const PHONE_LIMIT = `This phone compresses PDFs of up to ${PHONE_MEGABYTES} MB.`;

function ServerNotice({ hasServer, isOffline }: { hasServer: boolean; isOffline: boolean }): ReactNode {
  if (!hasServer) {
    return (
      <Notice title="This PDF needs a server" detail={PHONE_LIMIT}>
        <Button label="Open Settings" kind="plain" onPress={() => router.navigate('/settings')} />
      </Notice>
    );
  }
  if (isOffline) return <Notice icon={WifiOff} title="This PDF needs internet" detail={PHONE_LIMIT} />;
  return (
    <Notice
      icon={CloudUpload}
      title="This PDF needs the server"
      detail={`${PHONE_LIMIT} You will be asked before it is uploaded.`}
    />
  );
}

export function CompressForm({ documentId }: { documentId?: string }): ReactNode {
  const document = useDocument(documentId);
  useWarmWorkbench(documentId);
  const hasServer = Boolean(useServerUrl());
  const isOffline = useIsOffline();
  const [choice, setChoice] = useState<Level | 'size'>('medium');
  const [amount, setAmount] = useState('2');
  const [unit, setUnit] = useState<Unit>('MB');
  const [isStarting, setStarting] = useState(false);

  const maxBytes = typedBytes(amount, unit);
  const goal = choice === 'size' ? maxBytes && { maxBytes } : { level: choice };
  // It would be sent all the way to learn that it already fits.
  const alreadyFits = choice === 'size' && document && maxBytes && document.sizeBytes <= maxBytes;
  const sizeProblem = !maxBytes
    ? 'Enter a size, such as 2 or 0.5'
    : alreadyFits
      ? 'This PDF is already under that size'
      : null;
  const isRemote = document && needsServer(document);
  const isBarred =
    !document || !goal || Boolean(alreadyFits) || Boolean(isRemote && (isOffline || !hasServer));

  async function start(): Promise<void> {
    if (!document || !goal) return;
    setStarting(true);
    await startCompression(document, goal).finally(() => setStarting(false));
  }

  return (
    <Screen
      title="Compress"
      spreads
      footer={<Button label="Compress" busy={isStarting} disabled={isBarred} onPress={start} />}
    >
      {isRemote && <ServerNotice hasServer={hasServer} isOffline={isOffline} />}
      <Columns first={<PdfField document={document} onChange={({ id }) => router.setParams({ id })} />}>
        <Section title="Level">
          <View role="radiogroup" aria-label="Level">
            {Level.options.map((level) => (
              <Row
                key={level}
                {...LEVEL_TEXTS[level]}
                chosen={choice === level}
                onPress={() => setChoice(level)}
              />
            ))}
            <Row
              title="Under a size"
              detail="The best quality that fits a limit"
              chosen={choice === 'size'}
              onPress={() => setChoice('size')}
            />
          </View>
        </Section>
        {choice === 'size' && (
          <View style={styles.size}>
            <View style={styles.part}>
              <TextField
                autoFocus
                selectTextOnFocus
                label="Largest size"
                inputMode="decimal"
                value={amount}
                error={sizeProblem}
                onChangeText={setAmount}
              />
            </View>
            <View style={styles.part}>
              <Choice label="Unit" options={UNITS} value={unit} onChange={setUnit} />
            </View>
          </View>
        )}
        <Text variant="detail" colour="muted">
          Text, links and forms stay as they are, and so does your original.
        </Text>
      </Columns>
    </Screen>
  );
}

const styles = StyleSheet.create({
  size: { flexDirection: 'row', gap: space.l },
  part: { flex: 1 },
});

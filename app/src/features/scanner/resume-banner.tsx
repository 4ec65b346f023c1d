import { router } from 'expo-router';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { countOf, formatDate } from '@/ui/format';
import { Notice } from '@/ui/notice';
import { askToDiscard } from './scan-actions';
import { useOpenScan } from './scan-session';

export function ResumeBanner(): ReactNode {
  const { session, pages = [] } = useOpenScan() ?? {};
  if (!session || pages.length === 0) return null;
  return (
    <Notice
      icon={ScanLine}
      title="Unfinished scan"
      detail={`${countOf(pages.length, 'page')} · ${formatDate(session.createdAt)}`}
    >
      <Button label="Discard" kind="plain" onPress={() => askToDiscard(pages.length)} />
      <Button label="Resume" kind="plain" onPress={() => router.push('/scanner')} />
    </Notice>
  );
}

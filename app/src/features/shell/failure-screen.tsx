import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useColours } from '@/ui/theme';

interface FailureScreenProps {
  title: string;
  message: string;
  action: string;
  onAction(): unknown;
}

export function FailureScreen({ title, message, action, onAction }: FailureScreenProps): ReactNode {
  return (
    <View style={{ flex: 1, backgroundColor: useColours().ground }}>
      <EmptyState danger icon={CircleAlert} title={title} message={message}>
        <Button label={action} onPress={onAction} />
      </EmptyState>
    </View>
  );
}

import { View } from 'react-native';

import { Notice } from '@/components/ui/notice';

export function DonationError({ message }: { message: string }) {
  return (
    <View accessible role="alert" aria-live="polite">
      <Notice tone="danger" message={message} />
    </View>
  );
}

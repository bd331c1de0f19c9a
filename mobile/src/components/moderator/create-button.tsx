import Plus from 'lucide-react-native/icons/plus';

import { FloatingButton } from '@/components/ui/floating-button';
import { runWriteAction } from '@/lib/auth/write-action';

/** The floating button of a moderator's list, which opens an empty editor. */
export function CreateButton({ label, onPress }: { label: string; onPress: () => void }) {
  return <FloatingButton icon={Plus} label={label} onPress={() => runWriteAction(onPress)} />;
}

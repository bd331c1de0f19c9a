import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { EmptyState } from './empty-state';

interface NotFoundStateProps {
  icon?: LucideIcon;
  title?: string;
  message?: string;
  /** Replaces "Go back". */
  action?: { label: string; onPress: () => void };
}

/** Says that the subject of a screen does not exist. A retry cannot help, so it navigates away. */
export function NotFoundState({ icon = SearchX, title, message, action }: NotFoundStateProps) {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();
  const { label, onPress } = action ?? { label: t('notFound.action'), onPress: navigation.goBack };
  return (
    <EmptyState
      tone="neutral"
      icon={icon}
      title={title ?? t('notFound.title')}
      message={message ?? t('notFound.message')}
      action={<Button variant="secondary" label={label} onPress={onPress} />}
    />
  );
}

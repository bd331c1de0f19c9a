import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { WriteButton } from '@/components/auth/write-button';
import { EmptyState } from '@/components/ui/empty-state';
import type { Board } from '@/lib/api/generated/types.gen';

interface NoPostsStateProps extends Partial<ComponentProps<typeof EmptyState>> {
  /** The board that the composer opens with. */
  board?: Board;
}

/** The empty state of a post list. It invites the member to write a post. */
export function NoPostsState({ board, ...emptyStateProps }: NoPostsStateProps) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={MessagesSquare}
      title={t('empty.title')}
      message={t('empty.message')}
      action={
        <WriteButton
          variant="secondary"
          label={t('writePost')}
          onPress={() => navigation.navigate('PostForm', { board })}
        />
      }
      {...emptyStateProps}
    />
  );
}

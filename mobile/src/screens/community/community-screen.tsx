import Pencil from 'lucide-react-native/icons/pencil';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoPostsState } from '@/components/community/no-posts-state';
import { PostList } from '@/components/community/post-list';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { Divider } from '@/components/ui/divider';
import { FloatingButton } from '@/components/ui/floating-button';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { OptionMenu } from '@/components/ui/option-menu';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import type { ScreenProps } from '@/constants/routes';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { Board, PostSort } from '@/lib/api/generated/types.gen';
import { zBoard, zPostSort } from '@/lib/api/generated/zod.gen';
import { runWriteAction } from '@/lib/auth/write-action';
import { usePosts } from '@/lib/community/post-queries';

const BOARD_TABS = ['all', ...zBoard.options] as const;

export function CommunityScreen({ navigation }: ScreenProps<'Community'>) {
  const { t } = useTranslation(['community', 'common']);
  const [boardTab, setBoardTab] = useState<Board | 'all'>('all');
  const [sort, setSort] = useState<PostSort>('latest');
  const board = boardTab === 'all' ? undefined : boardTab;
  const hasLargeText = useHasLargeText();
  const postsQuery = usePosts({ board, sort });
  const headerActions = (
    <>
      <IconButton
        icon={Search}
        label={t('search.title')}
        onPress={() => navigation.navigate('PostSearch')}
      />
      <NotificationBell />
    </>
  );

  return (
    <Screen header={<TabHeader title={t('common:tabs.Community')} actions={headerActions} />}>
      <UnderlineTabs
        options={BOARD_TABS.map((value) => ({ value, label: t(`boards.${value}`) }))}
        value={boardTab}
        onChange={setBoardTab}
      />
      <Row gap="sm" paddingHorizontal="lg">
        <Text variant="hint" color="textTertiary" fill>
          {!hasLargeText && t(`boardDescriptions.${boardTab}`)}
        </Text>
        <OptionMenu
          title={t('sort.title')}
          options={zPostSort.options.map((value) => ({ value, label: t(`sort.${value}`) }))}
          value={sort}
          onChange={setSort}
        />
      </Row>
      <Divider />
      <PostList
        key={`${boardTab}:${sort}`}
        query={postsQuery}
        emptyState={<NoPostsState board={board} />}
        hasFloatingButton
      />
      <FloatingButton
        icon={Pencil}
        label={t('write')}
        onPress={() => runWriteAction(() => navigation.navigate('PostForm', { board }))}
      />
    </Screen>
  );
}

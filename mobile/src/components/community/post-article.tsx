import Heart from 'lucide-react-native/icons/heart';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { HiddenNotice } from '@/components/reports/hidden-notice';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { PhotoStrip } from '@/components/ui/photo-strip';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/constants/spacing';
import type { PostDetail } from '@/lib/api/generated/types.gen';
import { formatContentTime } from '@/lib/community/format-content-time';
import { usePostLike } from '@/lib/community/post-mutations';
import { getDisplayName } from '@/lib/text/get-display-name';

// Part of the second photo stays in view, which shows that the strip scrolls.
const SCROLLING_PHOTO_WIDTH_RATIO = 0.72;

export function PostArticle({ post }: { post: PostDetail }) {
  const { t } = useTranslation('community');
  const contentWidth = useWindowDimensions().width - 2 * GUTTER;
  const photoWidthRatio = post.photoUrls.length > 1 ? SCROLLING_PHOTO_WIDTH_RATIO : 1;
  const authorName = getDisplayName(post.author);
  return (
    <Column gap="lg" padding="lg">
      <HiddenNotice targetType="post" reason={post.hiddenReason} />
      <Row gap="md">
        <Avatar name={authorName} photoUrl={post.author.photoUrl} size={40} />
        <Column fill>
          <Text variant="label">{authorName}</Text>
          <Text variant="caption" color="textTertiary">
            {formatContentTime(post)}
          </Text>
        </Column>
        <Badge tone="primary" label={t(`boards.${post.board}`)} />
      </Row>
      <Column gap="sm">
        <Text role="heading" variant="title">
          {post.title}
        </Text>
        <Text selectable>{post.body}</Text>
      </Column>
      <PhotoStrip urls={post.photoUrls} size={contentWidth * photoWidthRatio} />
      {post.board === 'worries' && (
        <Notice tone="neutral" icon={Stethoscope} message={t('post.vetNotice')} />
      )}
      {post.status === 'visible' && <LikeChip post={post} />}
    </Column>
  );
}

function LikeChip({ post }: { post: PostDetail }) {
  const { t } = useTranslation('community');
  const { isLiked, likeCount, toggleLike } = usePostLike(post);
  const color = isLiked ? 'textOnPrimary' : 'textSecondary';
  return (
    <Row>
      <Chip
        label={t('post.like')}
        leading={
          <Icon icon={Heart} size={16} color={color} fillColor={isLiked ? color : undefined} />
        }
        count={likeCount}
        isSelected={isLiked}
        onPress={toggleLike}
      />
    </Row>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HiddenBadge } from '@/components/reports/hidden-notice';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { RemoteImage } from '@/components/ui/remote-image';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { GUTTER, RADIUS, SPACING } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import type { PostSummary } from '@/lib/api/generated/types.gen';
import { formatRelativeTime } from '@/lib/text/format-date';
import { formatNumber } from '@/lib/text/format-number';
import { getDisplayName } from '@/lib/text/get-display-name';

const THUMBNAIL_SIZE = 76;
// More than two lines hold, and far less than a whole post to lay out.
const PREVIEW_LENGTH = 300;

export const PostRow = memo(function PostRow({ post }: { post: PostSummary }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const navigation = useNavigation();
  const { likeCount, commentCount } = post;
  const byline = `${getDisplayName(post.author)} · ${formatRelativeTime(post.createdAt)}`;
  return (
    <Touchable onPress={() => navigation.navigate('Post', { postId: post.id })} style={styles.row}>
      {post.hiddenReason && <HiddenBadge reason={post.hiddenReason} />}
      <Row gap="md" align="flex-start">
        <Column fill gap="xs">
          <Text variant="row">{post.title}</Text>
          <Text variant="label" weight="regular" color="textSecondary" numberOfLines={2}>
            {post.body.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ')}
          </Text>
        </Column>
        <PostThumbnail photoUrls={post.photoUrls} />
      </Row>
      <Row wrap gap="sm">
        <Badge tone="primary" label={t(`boards.${post.board}`)} />
        <Text variant="caption" color="textTertiary" style={styles.byline}>
          {byline}
        </Text>
        <Row gap="md">
          <PostCount icon={Heart} count={likeCount} label={t('likeCount', { count: likeCount })} />
          <PostCount
            icon={MessageCircle}
            count={commentCount}
            label={t('commentCount', { count: commentCount })}
          />
        </Row>
      </Row>
    </Touchable>
  );
});

export function PostRowSkeleton() {
  return (
    <Column gap="md" padding="lg">
      <Skeleton width="65%" height={16} />
      <Column gap="sm">
        <Skeleton height={12} />
        <Skeleton width="85%" height={12} />
      </Column>
      <Skeleton width="45%" height={20} />
    </Column>
  );
}

function PostThumbnail({ photoUrls: [firstUrl, ...otherUrls] }: { photoUrls: string[] }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  if (!firstUrl) return null;
  return (
    <View aria-hidden>
      <RemoteImage url={firstUrl} style={styles.thumbnail} />
      {otherUrls.length > 0 && (
        <View style={styles.photoCount}>
          <Text variant="caption" weight="semibold" color="textOnDark">
            {t('morePhotos', { count: otherUrls.length })}
          </Text>
        </View>
      )}
    </View>
  );
}

function PostCount({ icon, count, label }: { icon: LucideIcon; count: number; label: string }) {
  return (
    <Row gap="xs">
      <Icon icon={icon} size={14} color="textTertiary" />
      <Text aria-label={label} variant="caption" color="textTertiary">
        {formatNumber(count)}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.md + SPACING.xxs },
  byline: { flexGrow: 1 },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.control },
  photoCount: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: SPACING.xs + SPACING.xxs,
    borderTopLeftRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
    backgroundColor: colors.backdrop,
  },
}));

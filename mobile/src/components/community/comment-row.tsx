import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentMenu } from '@/components/reports/content-menu';
import { HiddenNotice } from '@/components/reports/hidden-notice';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { MIN_HEIGHT, SPACING } from '@/constants/spacing';
import type { CommentDetail } from '@/lib/api/generated/types.gen';
import { formatContentTime } from '@/lib/community/format-content-time';
import { useDeleteComment } from '@/lib/community/use-comments';
import { getDisplayName } from '@/lib/text/get-display-name';

interface CommentRowProps {
  comment: CommentDetail;
  isByPostAuthor: boolean;
  onEdit: (comment: CommentDetail) => void;
}

export const CommentRow = memo(function CommentRow({
  comment,
  isByPostAuthor,
  onEdit,
}: CommentRowProps) {
  const { t } = useTranslation('community');
  const deleteComment = useDeleteComment();
  const authorName = getDisplayName(comment.author);
  return (
    <Row testID="comment" gap="md" align="flex-start" paddingHorizontal="lg" paddingVertical="md">
      <Avatar name={authorName} photoUrl={comment.author.photoUrl} size={32} />
      <Column fill gap="xs">
        <Row wrap style={styles.byline}>
          <Text variant="label">{authorName}</Text>
          {isByPostAuthor && <Badge tone="primary" label={t('comments.postAuthor')} />}
          <Text variant="caption" color="textTertiary">
            {formatContentTime(comment)}
          </Text>
        </Row>
        <Text selectable>{comment.body}</Text>
        <HiddenNotice targetType="comment" reason={comment.hiddenReason} />
      </Column>
      <View style={styles.menu}>
        <ContentMenu
          targetType="comment"
          targetId={comment.id}
          author={comment.author}
          isHidden={comment.status === 'hidden'}
          onEdit={() => onEdit(comment)}
          onDelete={() => deleteComment.mutate(comment.id)}
        />
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  byline: { columnGap: SPACING.sm, paddingRight: MIN_HEIGHT.touchTarget - SPACING.lg },
  menu: { position: 'absolute', top: 0, right: SPACING.xs },
});

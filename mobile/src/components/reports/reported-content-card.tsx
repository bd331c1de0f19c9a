import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { PhotoStrip } from '@/components/ui/photo-strip';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import type { ReportQueueItem } from '@/lib/api/generated/types.gen';
import { formatDate } from '@/lib/text/format-date';
import { getDisplayName } from '@/lib/text/get-display-name';

/** The content as it is now and, if it has changed, each version that was reported. */
export function ReportedContentCard({ item }: { item: ReportQueueItem }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { author, currentContent, reports, subjectId, subjectTitle, targetType } = item;
  const earlierTexts = [...new Set(reports.map((report) => report.reportedText))].filter(
    (text) => text !== currentContent?.text,
  );
  const isDeletedPost = targetType === 'post' && currentContent === null;

  function openSubject(): void {
    if (targetType === 'review') navigation.navigate('Product', { productId: subjectId });
    else navigation.navigate('Post', { postId: subjectId });
  }

  return (
    <Card variant="inset" gap="none" style={!isDeletedPost && styles.card}>
      <Column gap="sm">
        <Text variant="hint" weight="semibold">
          {t('queue.author', { name: getDisplayName(author), date: formatDate(author.createdAt) })}
        </Text>
        {earlierTexts.map((text) => (
          <TextVersion key={text} label={t('queue.reportedText')} text={text} />
        ))}
        {currentContent && (
          <>
            <TextVersion
              label={earlierTexts.length > 0 ? t('queue.currentText') : null}
              text={currentContent.text}
            />
            <PhotoStrip urls={currentContent.photoUrls} size={64} />
          </>
        )}
      </Column>
      {!isDeletedPost && (
        <TextLink
          variant="hint"
          label={
            targetType === 'post'
              ? t('queue.openPost')
              : t('queue.subject', { title: subjectTitle })
          }
          trailingIcon={ChevronRight}
          onPress={openSubject}
        />
      )}
    </Card>
  );
}

function TextVersion({ label, text }: { label: string | null; text: string }) {
  return (
    <Column>
      {label !== null && (
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
      )}
      <Text>{text}</Text>
    </Column>
  );
}

// The link's touch target supplies the bottom padding.
const styles = StyleSheet.create({ card: { paddingBottom: 0 } });

import { useTranslation } from 'react-i18next';

import { SupportAddress } from '@/components/inquiries/support-address';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { LegalDocument } from '@/lib/api/generated/types.gen';
import { formatDate } from '@/lib/text/format-date';

export function LegalDocumentContent({ document }: { document: LegalDocument }) {
  const { t } = useTranslation('account');
  return (
    <ScrollContent gap="xl">
      <Card variant="tint" gap="sm">
        <Text weight="semibold">{document.summary}</Text>
        <Text variant="hint" color="textSecondary">
          {t('legalDocument.updatedOn', { date: formatDate(document.updatedOn) })}
        </Text>
      </Card>
      {document.sections.map(({ heading, paragraphs }) => (
        <Column key={heading} gap="sm">
          <Text role="heading" variant="section">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </Column>
      ))}
      <SupportAddress />
    </ScrollContent>
  );
}

export function LegalDocumentSkeleton() {
  return (
    <Column padding="lg" gap="lg">
      <Skeleton height={112} />
      <Skeleton width="50%" height={24} />
      <Skeleton height={160} />
    </Column>
  );
}

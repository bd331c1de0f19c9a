import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';

import { FieldChangeList } from '@/components/moderator/field-change-list';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { TextLink } from '@/components/ui/text-link';
import type { CatalogueRequestDetail } from '@/lib/api/generated/types.gen';
import { formatFieldNames, listFieldChanges } from '@/lib/moderator/field-changes';

interface RequestChangesProps {
  request: CatalogueRequestDetail;
  onAmend?: () => void;
}

export function RequestChanges({ request, onAmend }: RequestChangesProps) {
  const { t } = useTranslation('catalogue-requests', { keyPrefix: 'decision' });
  const { currentValues, proposedValues, conflictingFieldNames } = request;
  return (
    <Column gap="md">
      <SectionHeader
        title={t(currentValues ? 'changes' : 'values')}
        action={onAmend && <TextLink icon={PencilLine} label={t('amend')} onPress={onAmend} />}
      />
      {conflictingFieldNames.length > 0 && (
        <Notice
          tone="caution"
          title={t('conflictTitle')}
          message={t('conflictMessage', { fields: formatFieldNames(conflictingFieldNames) })}
        />
      )}
      <FieldChangeList
        changes={listFieldChanges(currentValues ?? {}, proposedValues)}
        emptyMessage={t('noChanges')}
      />
    </Column>
  );
}

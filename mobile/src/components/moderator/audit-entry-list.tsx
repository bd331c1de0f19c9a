import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Divider } from '@/components/ui/divider';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { IconCircle } from '@/components/ui/icon-circle';
import { Column, Row } from '@/components/ui/layout';
import { QueryList } from '@/components/ui/query-list';
import { RowLabel } from '@/components/ui/row-label';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TouchableRow } from '@/components/ui/touchable-row';
import { GUTTER, SPACING } from '@/constants/spacing';
import type { AuditEntryDetail } from '@/lib/api/generated/types.gen';
import {
  formatAuditAction,
  formatAuditAttribution,
  formatAuditSubject,
} from '@/lib/moderator/audit-entry-labels';
import { listFieldChanges } from '@/lib/moderator/field-changes';
import { useAuditEntries } from '@/lib/moderator/use-audit-entries';

import { AUDIT_ACTION_ICONS } from './audit-action-icons';
import { FieldChangeList } from './field-change-list';

export function AuditEntryList() {
  const { t } = useTranslation('moderator', { keyPrefix: 'auditLog' });
  const [openEntry, setOpenEntry] = useState<AuditEntryDetail>();
  const renderEntry = useCallback(
    ({ item }: { item: AuditEntryDetail }) => (
      <AuditEntryRow entry={item} onPress={() => setOpenEntry(item)} />
    ),
    [],
  );
  return (
    <>
      <QueryList
        query={useAuditEntries()}
        renderItem={renderEntry}
        emptyState={
          <EmptyState icon={ScrollText} title={t('emptyTitle')} message={t('emptyMessage')} />
        }
      />
      <Sheet
        title={openEntry ? formatAuditAction(openEntry) : ''}
        isVisible={openEntry !== undefined}
        onClose={() => setOpenEntry(undefined)}
      >
        {openEntry && (
          <>
            <Row>
              <RowLabel
                label={formatAuditSubject(openEntry)}
                description={formatAuditAttribution(openEntry)}
              />
            </Row>
            <Divider />
            <FieldChangeList
              changes={listFieldChanges(openEntry.before, openEntry.after)}
              emptyMessage={t('noChanges')}
            />
          </>
        )}
      </Sheet>
    </>
  );
}

function AuditEntryRow({ entry, onPress }: { entry: AuditEntryDetail; onPress: () => void }) {
  return (
    <TouchableRow onPress={onPress} style={styles.row}>
      <IconCircle icon={AUDIT_ACTION_ICONS[entry.action]} tone="primary" />
      <Column fill gap="xxs">
        <Text weight="semibold">{formatAuditAction(entry)}</Text>
        <Text variant="label" weight="regular" color="textSecondary" numberOfLines={2}>
          {formatAuditSubject(entry)}
        </Text>
        <Text variant="caption" color="textTertiary">
          {formatAuditAttribution(entry)}
        </Text>
      </Column>
      <Icon icon={ChevronRight} color="textTertiary" />
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: GUTTER, paddingVertical: SPACING.md },
});

import { useRecyclingState } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DeviceSummary } from '@/components/inquiries/device-summary';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { CardHeading } from '@/components/ui/card-heading';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { SPACING } from '@/constants/spacing';
import type { ErrorReportGroup } from '@/lib/api/generated/types.gen';

export function ErrorGroupCard({ group }: { group: ErrorReportGroup }) {
  const { t } = useTranslation('error-reports');
  const [isStackVisible, setIsStackVisible] = useRecyclingState(false, [group.message]);
  const { source, stack, deviceInfo, createdAt } = group.latestReport;
  return (
    <Card style={stack && !isStackVisible ? styles.collapsedCard : undefined}>
      <CardHeading timestamp={createdAt}>
        <Badge tone="danger" label={t('list.reportCount', { count: group.reportCount })} />
        <Badge label={t(`sources.${source}`)} />
      </CardHeading>
      <Text selectable weight="semibold">
        {group.message}
      </Text>
      <Column>
        <DeviceSummary deviceInfo={deviceInfo} />
        {stack ? (
          <TextLink
            label={t(isStackVisible ? 'list.hideStack' : 'list.showStack')}
            trailingIcon={isStackVisible ? ChevronUp : ChevronDown}
            onPress={() => setIsStackVisible(!isStackVisible)}
          />
        ) : null}
        {isStackVisible && (
          <Card variant="inset">
            <Text selectable variant="hint" color="textSecondary">
              {stack}
            </Text>
          </Card>
        )}
      </Column>
    </Card>
  );
}

// The link's touch target supplies the rest of the bottom padding.
const styles = StyleSheet.create({ collapsedCard: { paddingBottom: SPACING.xs } });

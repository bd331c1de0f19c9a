import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Circle } from '@/components/ui/circle';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/constants/spacing';
import { createStyles } from '@/hooks/create-styles';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import type { TrialEventStatus, TrialEventSummary } from '@/lib/api/generated/types.gen';
import { formatDate, formatTime } from '@/lib/text/format-date';

const MARKER_SIZE = 16;
const STEPS = ['applyUntil', 'announceAt', 'reviewDueAt'] as const;
const CURRENT_STEP_INDEXES: Record<TrialEventStatus, number> = {
  draft: -1,
  scheduled: -1,
  open: 0,
  drawing: 1,
  announced: 2,
  closed: STEPS.length,
};

export function TrialTimeline({ event }: { event: TrialEventSummary }) {
  const { t } = useTranslation('trials');
  const styles = useStyles();
  const currentIndex = CURRENT_STEP_INDEXES[event.status];
  const isStacked = useHasLargeText();
  const Layout = isStacked ? Column : Row;
  return (
    <Layout align="stretch" gap={isStacked ? 'lg' : 'xs'}>
      {STEPS.map((step, index) => (
        <Column key={step} accessible fill={!isStacked} gap="xs">
          <Row gap="xs">
            {index > currentIndex ? (
              <View style={styles.futureMarker} />
            ) : (
              <Circle size={MARKER_SIZE} color="primary">
                {index < currentIndex && <Icon icon={Check} size={11} color="textOnPrimary" />}
              </Circle>
            )}
            <View style={[styles.line, index < currentIndex && styles.completedLine]} />
          </Row>
          <Text
            variant="hint"
            weight="semibold"
            color={index === currentIndex ? 'primary' : 'textPrimary'}
          >
            {t(`timeline.${step}`)}
          </Text>
          <Text variant="caption" color="textTertiary">
            {`${formatDate(event[step])}\n${formatTime(event[step])}`}
          </Text>
        </Column>
      ))}
    </Layout>
  );
}

const useStyles = createStyles((colors) => ({
  futureMarker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  line: { flex: 1, height: 2, borderRadius: RADIUS.full, backgroundColor: colors.divider },
  completedLine: { backgroundColor: colors.primary },
}));

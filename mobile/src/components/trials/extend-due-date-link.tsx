import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/ui/action-sheet';
import { TextLink } from '@/components/ui/text-link';
import { SPACING } from '@/constants/spacing';
import { runWriteAction } from '@/lib/auth/write-action';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { showToast } from '@/lib/feedback/toast';
import { formatDate } from '@/lib/text/format-date';
import { useExtendTrialDueDate } from '@/lib/trials/trial-mutations';

const DAY_COUNTS = [3, 7, 14];

interface ExtendDueDateLinkProps {
  applicationId: string;
  reviewDueAt: string;
  isOverdue: boolean;
}

export function ExtendDueDateLink({
  applicationId,
  reviewDueAt,
  isOverdue,
}: ExtendDueDateLinkProps) {
  const { t } = useTranslation('trials', { keyPrefix: 'extension' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const extension = useExtendTrialDueDate(applicationId);
  const extendedFrom = isOverdue ? new Date() : parseISO(reviewDueAt);

  async function confirmExtension(dayCount: number): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('confirmTitle', { count: dayCount }),
      message: t('confirmMessage'),
      confirmLabel: t('button'),
    });
    if (!isConfirmed) return;
    extension.mutate({ reviewDueAt, dayCount }, { onSuccess: () => showToast(t('done')) });
  }

  const actions = DAY_COUNTS.map((dayCount) => ({
    icon: CalendarPlus,
    label: t('option', { count: dayCount }),
    description: t(isOverdue ? 'newDueDateAfterBar' : 'newDueDate', {
      date: formatDate(addDays(extendedFrom, dayCount).toISOString()),
    }),
    onPress: () => confirmExtension(dayCount),
  }));
  return (
    <View style={styles.link}>
      <TextLink
        icon={CalendarPlus}
        label={t('button')}
        isDisabled={extension.isPending}
        onPress={() => runWriteAction(() => setIsSheetVisible(true))}
      />
      <ActionSheet
        title={t('title')}
        actions={actions}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target overflows, so that the row keeps the height of its text.
  link: { marginVertical: -SPACING.md },
});

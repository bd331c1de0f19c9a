import { useTranslation } from 'react-i18next';

import { MemberGate } from '@/components/auth/member-gate';
import { ReportForm } from '@/components/reports/report-form';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';

export function ReportScreen({ route, navigation }: ScreenProps<'Report'>) {
  const { t } = useTranslation('reports');
  const { targetType, targetId } = route.params;
  const title = t('form.title', { noun: t(`targetNouns.${targetType}`) });
  return (
    <Screen header={<StackHeader leading="close" title={title} />}>
      <MemberGate>
        <ReportForm target={{ targetType, targetId }} onSent={navigation.goBack} />
      </MemberGate>
    </Screen>
  );
}

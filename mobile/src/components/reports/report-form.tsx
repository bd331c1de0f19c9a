import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/field';
import { Form } from '@/components/ui/form';
import { Column } from '@/components/ui/layout';
import { RadioList } from '@/components/ui/radio-list';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { ReportTargetFields } from '@/lib/api/generated/types.gen';
import { zReportReason } from '@/lib/api/generated/zod.gen';
import { MAX_REPORT_DETAIL_LENGTH, reportFormSchema } from '@/lib/reports/report-form-schema';
import { useCreateReport } from '@/lib/reports/use-reports';

interface ReportFormProps {
  target: ReportTargetFields;
  onSent: () => void;
}

export function ReportForm({ target, onSent }: ReportFormProps) {
  const { t } = useTranslation('reports');
  const form = useForm({ resolver: zodResolver(reportFormSchema), defaultValues: { detail: '' } });
  const { allowExit } = useDiscardGuard(form.formState.dirtyFields.detail === true);
  const createReport = useCreateReport();
  const reasonOptions = zReportReason.options.map((reason) => ({
    value: reason,
    label: t(`reasons.${reason}.label`),
    description: t(`reasons.${reason}.description`),
  }));

  return (
    <Form
      form={form}
      submitLabel={t('form.submit')}
      onSubmit={async (values) => {
        await createReport.mutateAsync({ ...target, ...values });
        allowExit();
        onSent();
      }}
    >
      <Column gap="xs">
        <Text role="heading" variant="section">
          {t('form.question', { noun: t(`targetNouns.${target.targetType}`) })}
        </Text>
        <Text variant="hint" color="textSecondary">
          {t('form.explanation')}
        </Text>
      </Column>
      <Field control={form.control} name="reason">
        {({ value, onChange }) => (
          <RadioList options={reasonOptions} value={value} onChange={onChange} />
        )}
      </Field>
      <TextField
        control={form.control}
        name="detail"
        label={t('form.detail')}
        placeholder={t('form.detailPlaceholder')}
        characterLimit={MAX_REPORT_DETAIL_LENGTH}
        multiline
      />
    </Form>
  );
}

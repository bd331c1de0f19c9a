import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WriteButton } from '@/components/auth/write-button';
import { useEditConflict } from '@/components/moderator/use-edit-conflict';
import { Form } from '@/components/ui/form';
import { Notice } from '@/components/ui/notice';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { CampaignSummary } from '@/lib/api/generated/types.gen';
import {
  buildCampaignFormSchema,
  buildCampaignFormValues,
  type CampaignFormOutput,
} from '@/lib/donations/campaign-form-schema';
import { useEndCampaign, useSaveCampaign } from '@/lib/donations/campaign-mutations';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { showToast } from '@/lib/feedback/toast';

import { CampaignFormFields } from './campaign-form-fields';

/** `latestCampaign` follows each refetch. Without it, the form creates a campaign. */
export function CampaignForm({ latestCampaign }: { latestCampaign?: CampaignSummary }) {
  const { t } = useTranslation(['donations', 'common']);
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(buildCampaignFormSchema(latestCampaign?.endsAt)),
    defaultValues: buildCampaignFormValues(latestCampaign),
  });
  const { editedRecord: campaign, conflictProps } = useEditConflict(
    form,
    latestCampaign,
    buildCampaignFormValues,
  );
  const saveCampaign = useSaveCampaign(campaign);
  const endCampaign = useEndCampaign();
  const { allowExit } = useDiscardGuard(form.formState.isDirty);
  // Ending the campaign also advances its version.
  const isEnding = endCampaign.isPending || endCampaign.data !== undefined;

  function closeForm(toastText: string): void {
    allowExit();
    navigation.goBack();
    showToast(toastText);
  }

  async function submitCampaign(fields: CampaignFormOutput): Promise<void> {
    await saveCampaign.mutateAsync(fields);
    closeForm(t('form.saved'));
  }

  async function confirmEnd(campaignId: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('end.title'),
      message: t('end.message'),
      confirmLabel: t('end.action'),
      isDestructive: true,
    });
    if (isConfirmed) endCampaign.mutate(campaignId, { onSuccess: () => closeForm(t('end.done')) });
  }

  return (
    <Form
      form={form}
      submitLabel={campaign ? t('common:actions.save') : t('form.publish')}
      onSubmit={submitCampaign}
      {...(isEnding ? { isSubmitDisabled: true } : conflictProps)}
    >
      <CampaignFormFields control={form.control} />
      {!campaign && <Notice message={t('form.publishNotice')} />}
      {campaign?.status === 'active' && (
        <WriteButton
          variant="secondary"
          icon={CircleStop}
          label={t('end.action')}
          isLoading={endCampaign.isPending}
          onPress={() => confirmEnd(campaign.id)}
        />
      )}
    </Form>
  );
}

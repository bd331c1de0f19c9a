import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { WriteButton } from '@/components/auth/write-button';
import { EditConflictNotice } from '@/components/ui/edit-conflict-notice';
import { Form } from '@/components/ui/form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { CampaignSummary } from '@/lib/api/generated/types.gen';
import {
  buildCampaignFormSchema,
  buildCampaignFormValues,
  type CampaignFormOutput,
} from '@/lib/donations/campaign-form-schema';
import { useEndCampaign, useSaveCampaign } from '@/lib/donations/use-campaign-mutations';
import { requestConfirmation } from '@/lib/feedback/confirmation';
import { showToast } from '@/lib/feedback/toast';

import { CampaignFormFields } from './campaign-form-fields';

/** `latestCampaign` follows each refetch. Without it, the form creates a campaign. */
export function CampaignForm({ latestCampaign }: { latestCampaign?: CampaignSummary }) {
  const { t } = useTranslation(['donations', 'common']);
  const navigation = useNavigation();
  // The version that filled the form, which a refetch must not replace.
  const [campaign, setCampaign] = useState(latestCampaign);
  const form = useForm({
    resolver: zodResolver(buildCampaignFormSchema(campaign?.endsAt)),
    defaultValues: buildCampaignFormValues(campaign),
  });
  const saveCampaign = useSaveCampaign(campaign);
  const endCampaign = useEndCampaign();
  const { allowExit } = useDiscardGuard(form.formState.isDirty);
  const isSaved = Boolean(saveCampaign.data ?? endCampaign.data);
  const hasConflict = latestCampaign?.version !== campaign?.version && !isSaved;

  function closeForm(toastText: string): void {
    allowExit();
    navigation.goBack();
    showToast(toastText);
  }

  function loadLatestCampaign(): void {
    setCampaign(latestCampaign);
    form.reset(buildCampaignFormValues(latestCampaign));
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
      isSubmitDisabled={hasConflict}
      secondaryAction={hasConflict && <EditConflictNotice onLoadLatest={loadLatestCampaign} />}
    >
      <CampaignFormFields control={form.control} />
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

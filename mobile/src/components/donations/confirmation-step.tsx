import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WriteButton } from '@/components/auth/write-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { getErrorMessage } from '@/lib/api/errors';
import type { CampaignSummary } from '@/lib/api/generated/types.gen';

import { CampaignHeading } from './campaign-heading';
import { DonationError } from './donation-error';
import { PointsRow } from './points-row';

interface ConfirmationStepProps {
  campaign: CampaignSummary;
  amount: number;
  balance: number;
  isPending: boolean;
  error: Error | null;
  onConfirm: () => void;
  onBack: () => void;
}

export function ConfirmationStep({
  campaign,
  amount,
  balance,
  isPending,
  error,
  onConfirm,
  onBack,
}: ConfirmationStepProps) {
  const { t } = useTranslation('donations');
  // Calculated once, because a live update can lower `balance` before the response arrives.
  const [balanceAfter] = useState(balance - amount);
  return (
    <>
      <CampaignHeading campaign={campaign} />
      <Card variant="inset">
        <PointsRow label={t('confirm.amount')} points={amount} />
        <PointsRow label={t('confirm.balanceAfter')} points={balanceAfter} />
      </Card>
      <Notice message={t('confirm.final')} />
      {error && <DonationError message={getErrorMessage(error)} />}
      <Column gap="sm">
        {/* Not last, so that a double tap on the previous step's Continue cannot donate. */}
        <WriteButton
          label={t('confirm.submit', { amount })}
          isLoading={isPending}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={t('confirm.back')}
          isDisabled={isPending}
          onPress={onBack}
        />
      </Column>
    </>
  );
}

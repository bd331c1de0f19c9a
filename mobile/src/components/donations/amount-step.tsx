import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { DONATION_STEP } from '@/constants/donations';
import type { CampaignSummary } from '@/lib/api/generated/types.gen';

import { AmountPicker } from './amount-picker';
import { CampaignHeading } from './campaign-heading';
import { DonationError } from './donation-error';
import { PointsRow } from './points-row';

interface AmountStepProps {
  campaign: CampaignSummary;
  balance: number;
  initialAmount: number;
  onContinue: (amount: number) => void;
}

export function AmountStep({ campaign, balance, initialAmount, onContinue }: AmountStepProps) {
  const { t } = useTranslation('donations');
  const [amount, setAmount] = useState(initialAmount);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const exceedsBalance = amount > balance;
  const errorMessage =
    balance < DONATION_STEP
      ? t('donate.belowMinimum', { step: DONATION_STEP })
      : t('donate.insufficient', { balance });

  function submitAmount(): void {
    setIsSubmitted(true);
    if (!exceedsBalance) onContinue(amount);
  }

  return (
    <>
      <CampaignHeading campaign={campaign} />
      <AmountPicker amount={amount} balance={balance} onChange={setAmount} />
      <Card variant="inset">
        <PointsRow label={t('donate.balance')} points={balance} />
      </Card>
      {isSubmitted && exceedsBalance && <DonationError message={errorMessage} />}
      <Button label={t('donate.continue')} onPress={submitAmount} />
    </>
  );
}

import Heart from 'lucide-react-native/icons/heart';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WriteButton } from '@/components/auth/write-button';
import { QueryContent } from '@/components/ui/query-content';
import { Sheet } from '@/components/ui/sheet';
import { DONATION_STEP } from '@/constants/donations';
import type { CampaignSummary, DonationResult, PointSummary } from '@/lib/api/generated/types.gen';
import { useCreateDonation } from '@/lib/donations/campaign-mutations';
import { playSuccessHaptic } from '@/lib/feedback/haptics';
import { usePointSummary } from '@/lib/points/point-queries';

import { AmountStep } from './amount-step';
import { CampaignCardSkeleton } from './campaign-card-skeleton';
import { ConfirmationStep } from './confirmation-step';
import { ThankYouStep } from './thank-you-step';

type DonationStep =
  | { name: 'donate'; amount: number }
  | { name: 'confirm'; amount: number }
  | { name: 'thanks'; result: DonationResult };

const FIRST_STEP: DonationStep = { name: 'donate', amount: DONATION_STEP };

/** The button and its sheet, which leads from the amount through a confirmation to the result. */
export function DonateButton({ campaign }: { campaign: CampaignSummary }) {
  const { t } = useTranslation('donations');
  const summaryQuery = usePointSummary();
  const donation = useCreateDonation(campaign.id);
  const [step, setStep] = useState(FIRST_STEP);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = () => setIsSheetVisible(false);

  function showStep(nextStep: DonationStep): void {
    donation.reset();
    setStep(nextStep);
    setIsSheetVisible(true);
  }

  // Both callbacks reopen a sheet that was dismissed while the request was pending.
  function sendDonation(amount: number): void {
    donation.mutate(amount, {
      onSuccess: (result) => {
        playSuccessHaptic();
        showStep({ name: 'thanks', result });
      },
      onError: () => setIsSheetVisible(true),
    });
  }

  function renderStep({ balance }: PointSummary) {
    switch (step.name) {
      case 'donate':
        return (
          <AmountStep
            campaign={campaign}
            balance={balance}
            initialAmount={step.amount}
            onContinue={(amount) => showStep({ name: 'confirm', amount })}
          />
        );
      case 'confirm':
        return (
          <ConfirmationStep
            campaign={campaign}
            amount={step.amount}
            balance={balance}
            isPending={donation.isPending}
            error={donation.error}
            onConfirm={() => sendDonation(step.amount)}
            onBack={() => showStep({ name: 'donate', amount: step.amount })}
          />
        );
      case 'thanks':
        return <ThankYouStep result={step.result} onDone={closeSheet} />;
    }
  }

  return (
    <>
      <WriteButton
        icon={Heart}
        label={t('donate.title')}
        isDisabled={campaign.status === 'ended'}
        isLoading={donation.isPending}
        onPress={() => showStep(FIRST_STEP)}
      />
      <Sheet title={t(`${step.name}.title`)} isVisible={isSheetVisible} onClose={closeSheet}>
        <QueryContent isCompact query={summaryQuery} skeleton={<CampaignCardSkeleton />}>
          {renderStep}
        </QueryContent>
      </Sheet>
    </>
  );
}

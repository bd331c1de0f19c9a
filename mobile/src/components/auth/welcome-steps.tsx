import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileForm } from '@/components/account/profile-form';
import { PetForm } from '@/components/pets/pet-form';
import { Row } from '@/components/ui/layout';
import { TextLink } from '@/components/ui/text-link';
import type { Account } from '@/lib/api/generated/types.gen';

import { StepHeading } from './step-heading';

/** Offers a new member a nickname and then a first pet. Both can be skipped. */
export function WelcomeSteps({ account, onFinish }: { account: Account; onFinish: () => void }) {
  const { t } = useTranslation('auth');
  const [step, setStep] = useState<'profile' | 'pet'>('profile');
  const advanceStep = step === 'profile' ? () => setStep('pet') : onFinish;
  const formProps = {
    heading: (
      <StepHeading title={t(`welcome.${step}.title`)} message={t(`welcome.${step}.message`)} />
    ),
    secondaryAction: (
      <Row justify="center">
        <TextLink label={t('welcome.skip')} color="textSecondary" onPress={advanceStep} />
      </Row>
    ),
    onSaved: advanceStep,
  };
  return step === 'profile' ? (
    <ProfileForm {...formProps} account={account} submitLabel={t('continue')} />
  ) : (
    <PetForm {...formProps} />
  );
}

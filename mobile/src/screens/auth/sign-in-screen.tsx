import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/auth/code-form';
import { EmailForm } from '@/components/auth/email-form';
import { WelcomeSteps } from '@/components/auth/welcome-steps';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import type { Account, SignInResult } from '@/lib/api/generated/types.gen';
import { startSession } from '@/lib/auth/session';
import { useIsSignedIn } from '@/lib/auth/session-store';
import { sendCode, type SentCode } from '@/lib/auth/sign-in-code';
import { isSignInRequested, notifySignInClosed } from '@/lib/auth/sign-in-prompt';
import { getDependencies } from '@/lib/dependencies';
import { playSuccessHaptic } from '@/lib/feedback/haptics';

type Step =
  | { name: 'email'; email: string }
  | { name: 'code'; sentCode: SentCode }
  | { name: 'welcome'; account: Account };

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation('auth');
  const { SignInFooter } = getDependencies();
  const [hasSessionExpired] = useState(useIsSignedIn() && isSignInRequested());
  const [step, setStep] = useState<Step>({ name: 'email', email: '' });

  useEffect(() => notifySignInClosed, []);

  function showCodeStep(sentCode: SentCode): void {
    setStep({ name: 'code', sentCode });
  }

  async function completeSignIn(result: SignInResult): Promise<void> {
    await startSession(result);
    playSuccessHaptic();
    if (result.isNewUser) setStep({ name: 'welcome', account: result.user });
    else if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      header={
        <StackHeader
          leading="close"
          title={t(step.name === 'welcome' ? 'welcome.title' : 'signIn')}
        />
      }
    >
      {step.name === 'email' && (
        <EmailForm
          defaultEmail={step.email}
          hasSessionExpired={hasSessionExpired}
          onSubmit={async ({ email }) => showCodeStep(await sendCode(email))}
          footer={SignInFooter && <SignInFooter onSignIn={completeSignIn} />}
        />
      )}
      {step.name === 'code' && (
        <CodeForm
          sentCode={step.sentCode}
          onResent={showCodeStep}
          onChangeEmail={() => setStep({ name: 'email', email: step.sentCode.email })}
          onVerified={completeSignIn}
        />
      )}
      {step.name === 'welcome' && (
        <WelcomeSteps account={step.account} onFinish={navigation.goBack} />
      )}
    </Screen>
  );
}

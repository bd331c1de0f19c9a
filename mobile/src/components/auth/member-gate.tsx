import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useIsSignedIn } from '@/lib/auth/session-store';
import { requestSignIn } from '@/lib/auth/sign-in-prompt';

interface MemberGateProps {
  /** Tells a guest what signing in gives them on this screen. */
  message?: string;
  children: ReactNode;
}

/** Mounts `children` for a member, and shows the guest state otherwise. */
export function MemberGate({ message, children }: MemberGateProps) {
  const { t } = useTranslation('auth');
  if (useIsSignedIn()) return children;
  return (
    <EmptyState
      icon={UserRound}
      title={t('guest.title')}
      message={message ?? t('guest.message')}
      action={<Button label={t('signIn')} onPress={requestSignIn} />}
    />
  );
}

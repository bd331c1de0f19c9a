import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { SkeletonRow } from '@/components/ui/skeleton';
import { useAccount } from '@/lib/account/use-account';

import { MemberGate } from './member-gate';

/** Mounts `children` only for a moderator. */
export function ModeratorGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation('auth');
  const accountQuery = useAccount();
  return (
    <MemberGate>
      <QueryContent query={accountQuery} skeleton={<SkeletonRow />}>
        {({ role }) =>
          role === 'moderator' ? (
            children
          ) : (
            <EmptyState
              icon={ShieldCheck}
              title={t('moderatorsOnly.title')}
              message={t('moderatorsOnly.message')}
            />
          )
        }
      </QueryContent>
    </MemberGate>
  );
}

import type { UserSummary } from '@/lib/api/generated/types.gen';
import { i18n } from '@/lib/i18n/i18n';

/** The nickname, or a neutral name once the account is deleted. */
export function getDisplayName({ nickname }: Pick<UserSummary, 'nickname'>): string {
  return nickname ?? i18n.t('reports:formerMember');
}

import { i18n } from '@/lib/i18n/i18n';
import { formatRelativeTime } from '@/lib/text/format-date';

interface ContentTimes {
  createdAt: string;
  editedAt: string | null;
}

/** "3h ago", or "3h ago · Edited". */
export function formatContentTime({ createdAt, editedAt }: ContentTimes): string {
  const time = formatRelativeTime(createdAt);
  return editedAt ? i18n.t('community:editedTime', { time }) : time;
}

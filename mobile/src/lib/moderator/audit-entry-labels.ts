import type { AuditEntryDetail } from '@/lib/api/generated/types.gen';
import { zReportTargetType } from '@/lib/api/generated/zod.gen';
import { i18n } from '@/lib/i18n/i18n';
import { formatDateTime } from '@/lib/text/format-date';
import { getDisplayName } from '@/lib/text/get-display-name';

export function formatAuditAction({ action, after }: AuditEntryDetail): string {
  const targetType = zReportTargetType.safeParse(after.targetType).data;
  const noun = targetType && i18n.t(`reports:targetNouns.${targetType}`);
  return i18n.t(`moderator:auditLog.actions.${action}`, { noun });
}

/** The title is empty when the subject is a member who has deleted their account. */
export function formatAuditSubject({ subjectTitle }: AuditEntryDetail): string {
  return subjectTitle || getDisplayName({ nickname: null });
}

export function formatAuditAttribution({ moderator, createdAt }: AuditEntryDetail): string {
  return `${getDisplayName(moderator)} · ${formatDateTime(createdAt)}`;
}

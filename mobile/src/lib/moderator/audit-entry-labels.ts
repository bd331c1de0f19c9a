import type { AuditEntryDetail } from '@/lib/api/generated/types.gen';
import { zInquiryCategory, zReportTargetType } from '@/lib/api/generated/zod.gen';
import { i18n } from '@/lib/i18n/i18n';
import { formatDateTime } from '@/lib/text/format-date';
import { getDisplayName } from '@/lib/text/get-display-name';

export function formatAuditAction({ action, after }: AuditEntryDetail): string {
  const targetType = zReportTargetType.safeParse(after.targetType).data;
  const noun = targetType && i18n.t(`reports:targetNouns.${targetType}`);
  return i18n.t(`moderator:auditLog.actions.${action}`, { noun });
}

/** An inquiry's title is its category. A member's is empty once they have deleted their account. */
export function formatAuditSubject({ action, subjectTitle }: AuditEntryDetail): string {
  const category = zInquiryCategory.safeParse(subjectTitle.toLowerCase()).data;
  if (action === 'inquiryAnswered' && category) return i18n.t(`inquiries:categories.${category}`);
  return subjectTitle || getDisplayName({ nickname: null });
}

export function formatAuditAttribution({ moderator, createdAt }: AuditEntryDetail): string {
  return `${getDisplayName(moderator)} · ${formatDateTime(createdAt)}`;
}

import { listReportQueueQueryKey } from '@/lib/api/generated/@tanstack/react-query.gen';
import {
  createReport,
  dismissReport,
  hideContent,
  listReportQueue,
  upholdReport,
} from '@/lib/api/generated/sdk.gen';
import type { ReportFields, ReportTargetFields } from '@/lib/api/generated/types.gen';
import { showToast } from '@/lib/feedback/toast';
import { i18n } from '@/lib/i18n/i18n';
import { usePagedQuery } from '@/lib/query/use-paged-query';
import { useWriteMutation } from '@/lib/query/use-write-mutation';

import { CONTENT_OPERATIONS } from './content-operations';

const REPORT_OPERATIONS = [...CONTENT_OPERATIONS, 'listReportQueue', 'getQueueCounts'] as const;

export function useReportQueue() {
  return usePagedQuery({
    queryKey: listReportQueueQueryKey(),
    fetchPage: (cursor, signal) => listReportQueue({ query: { cursor }, signal }),
  });
}

export function useCreateReport() {
  return useWriteMutation({
    sendRequest: (body: ReportFields, headers) => createReport({ body, headers }),
    invalidates: REPORT_OPERATIONS,
    onSuccess: () => showToast(i18n.t('reports:form.success')),
  });
}

export function useUpholdReport() {
  return useWriteMutation({
    sendRequest: (id: string) => upholdReport({ path: { id } }),
    invalidates: REPORT_OPERATIONS,
    onSuccess: () => showToast(i18n.t('reports:queue.upheld')),
  });
}

export function useDismissReport() {
  return useWriteMutation({
    sendRequest: (id: string) => dismissReport({ path: { id } }),
    invalidates: REPORT_OPERATIONS,
    onSuccess: () => showToast(i18n.t('reports:queue.dismissed')),
  });
}

export function useHideContent() {
  return useWriteMutation({
    sendRequest: (body: ReportTargetFields) => hideContent({ body }),
    invalidates: REPORT_OPERATIONS,
    onSuccess: () => showToast(i18n.t('reports:menu.hideSuccess')),
  });
}

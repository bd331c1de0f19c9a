import AsyncStorage from '@react-native-async-storage/async-storage';

import { isUnreachableError } from '@/lib/api/errors';
import { createErrorReport } from '@/lib/api/generated/sdk.gen';
import type { ErrorReportFields, ErrorSource } from '@/lib/api/generated/types.gen';
import { DEVICE_INFO } from '@/lib/device/device-info';

import { sanitizeError } from './sanitize-error';

const STORAGE_KEY_PREFIX = 'error-report:';
const MAX_REPORT_COUNT_PER_LAUNCH = 10;

const reportedMessages = new Set<string>();

/**
 * Reports each message once per launch. A fatal error ends the process, so its report is only
 * stored. Never rejects, because that rejection would be reported in turn.
 */
export async function reportError(
  error: unknown,
  source: ErrorSource,
  isFatal = false,
): Promise<void> {
  try {
    const report = { ...sanitizeError(error), source, deviceInfo: DEVICE_INFO };
    if (reportedMessages.has(report.message)) return;
    if (reportedMessages.size >= MAX_REPORT_COUNT_PER_LAUNCH) return;
    reportedMessages.add(report.message);
    await (isFatal ? storeReport(report) : sendOrStoreReport(report));
  } catch {
    // Storage is unavailable, and the report is dropped.
  }
}

/** Sends the reports that earlier launches stored. */
export async function sendStoredErrorReports(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const reportKeys = keys.filter((key) => key.startsWith(STORAGE_KEY_PREFIX));
  for (const key of reportKeys) {
    const reportJson = await AsyncStorage.getItem(key);
    await AsyncStorage.removeItem(key);
    if (reportJson) await sendOrStoreReport(JSON.parse(reportJson));
  }
}

async function sendOrStoreReport(report: ErrorReportFields): Promise<void> {
  try {
    // `false` makes axios omit the header, so the report is not linked to the session.
    await createErrorReport({ body: report, headers: { Authorization: false } });
  } catch (error) {
    if (isUnreachableError(error)) await storeReport(report);
  }
}

function storeReport(report: ErrorReportFields): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY_PREFIX + report.message, JSON.stringify(report));
}

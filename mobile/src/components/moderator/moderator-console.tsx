import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RequestQueue } from '@/components/catalogue-requests/request-queue';
import { InquiryQueue } from '@/components/inquiries/inquiry-queue';
import { ReportQueue } from '@/components/reports/report-queue';
import { UnderlineTabs } from '@/components/ui/underline-tabs';
import { useQueueCounts } from '@/lib/moderator/use-queue-counts';

import { ManageMenu } from './manage-menu';

const TAB_NAMES = ['reports', 'catalogueRequests', 'inquiries', 'manage'] as const;
const MAX_DISPLAYED_COUNT = 99;

type TabName = (typeof TAB_NAMES)[number];

export function ModeratorConsole() {
  const { t } = useTranslation('moderator');
  const [selectedTab, setSelectedTab] = useState<TabName>('reports');
  const counts = useQueueCounts().data;

  function getTabLabel(tabName: TabName): string {
    const label = t(`tabs.${tabName}`);
    const count = tabName === 'manage' ? 0 : counts?.[tabName];
    if (!count) return label;
    return count > MAX_DISPLAYED_COUNT ? `${label} ${MAX_DISPLAYED_COUNT}+` : `${label} ${count}`;
  }

  return (
    <>
      <UnderlineTabs
        options={TAB_NAMES.map((value) => ({ value, label: getTabLabel(value) }))}
        value={selectedTab}
        onChange={setSelectedTab}
      />
      {selectedTab === 'reports' && <ReportQueue />}
      {selectedTab === 'catalogueRequests' && <RequestQueue />}
      {selectedTab === 'inquiries' && <InquiryQueue />}
      {selectedTab === 'manage' && <ManageMenu />}
    </>
  );
}

import { useTranslation } from 'react-i18next';

import {
  LegalDocumentContent,
  LegalDocumentSkeleton,
} from '@/components/legal/legal-document-content';
import { StackHeader } from '@/components/ui/header';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/constants/routes';
import { useLegalDocument } from '@/lib/legal/use-legal-document';

export function LegalDocumentScreen({ route }: ScreenProps<'LegalDocument'>) {
  const { t } = useTranslation('account');
  const { documentType } = route.params;
  return (
    <Screen header={<StackHeader title={t(`settings.${documentType}`)} />}>
      <QueryContent query={useLegalDocument(documentType)} skeleton={<LegalDocumentSkeleton />}>
        {(document) => <LegalDocumentContent document={document} />}
      </QueryContent>
    </Screen>
  );
}

import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { DeliveryAddressDetail, TrialApplicant } from '@/lib/api/generated/types.gen';
import { formatDateTime } from '@/lib/text/format-date';
import { getDisplayName } from '@/lib/text/get-display-name';

import { ApplicationStatusBadge } from './application-status-badge';
import { ExtendDueDateLink } from './extend-due-date-link';

interface ApplicantCardProps {
  applicant: TrialApplicant;
  isAnnounced: boolean;
}

export function ApplicantCard({ applicant, isAnnounced }: ApplicantCardProps) {
  const { t } = useTranslation('trials', { keyPrefix: 'applicants' });
  const { user, status, petName, breedName, deliveryAddress, reviewDueAt, reviewedAt } = applicant;
  const nickname = getDisplayName(user);
  return (
    <Card testID="applicant-card">
      <Row gap="md">
        <Avatar name={nickname} photoUrl={user.photoUrl} size={40} />
        <Column fill gap="xxs">
          <Row wrap gap="xs" justify="space-between">
            <Text variant="row">{nickname}</Text>
            {status !== 'applied' && <ApplicationStatusBadge status={status} />}
          </Row>
          <Text variant="hint" color="textTertiary">
            {petName ? t('pet', { petName, breedName }) : t('petRemoved')}
          </Text>
        </Column>
      </Row>
      {applicant.message ? <Text color="textSecondary">{applicant.message}</Text> : null}
      {applicant.acceptsDeliveryAddress && (
        <Card variant="inset">
          <Row gap="sm" align="flex-start">
            <Icon icon={MapPin} size={18} color="textSecondary" />
            <Text
              fill
              selectable
              variant="hint"
              color={deliveryAddress ? 'textPrimary' : 'textSecondary'}
            >
              {deliveryAddress ? formatAddress(deliveryAddress) : t('addressMissing')}
            </Text>
          </Row>
        </Card>
      )}
      {isAnnounced && reviewDueAt !== null && (
        <Row gap="sm">
          <Text fill variant="hint" color="textSecondary">
            {t(reviewedAt ? 'reviewed' : 'reviewDue', {
              date: formatDateTime(reviewedAt ?? reviewDueAt),
            })}
          </Text>
          {status !== 'reviewed' && (
            <ExtendDueDateLink
              key={applicant.id}
              applicationId={applicant.id}
              reviewDueAt={reviewDueAt}
              isOverdue={status === 'overdue'}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

function formatAddress(address: DeliveryAddressDetail): string {
  const locality = [address.city, address.region].filter(Boolean).join(', ');
  const cityLine = `${locality} ${address.postalCode}`;
  return [address.recipientName, address.street, address.unit, cityLine, address.phoneNumber]
    .filter(Boolean)
    .join('\n');
}

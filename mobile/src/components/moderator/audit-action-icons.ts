import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gift from 'lucide-react-native/icons/gift';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MailOpen from 'lucide-react-native/icons/mail-open';
import Package from 'lucide-react-native/icons/package';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import type { AuditAction } from '@/lib/api/generated/types.gen';

export const AUDIT_ACTION_ICONS: Record<AuditAction, LucideIcon> = {
  campaignCreated: HeartHandshake,
  campaignUpdated: HeartHandshake,
  catalogueRequestApproved: PackageCheck,
  catalogueRequestRejected: PackageX,
  contentHidden: EyeOff,
  dictionaryEntryCreated: Apple,
  dictionaryEntryUpdated: Apple,
  inquiryAnswered: MailOpen,
  memberReinstated: UserRoundCheck,
  memberSuspended: UserRoundX,
  productCreated: Package,
  productUpdated: Package,
  reportDismissed: Eye,
  reportUpheld: EyeOff,
  trialDueDateExtended: Gift,
  trialEventCreated: Gift,
  trialEventDeleted: Gift,
  trialEventPublished: Gift,
  trialEventUpdated: Gift,
  trialWinnersDrawn: Gift,
};

import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Ban from 'lucide-react-native/icons/ban';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gift from 'lucide-react-native/icons/gift';
import MailOpen from 'lucide-react-native/icons/mail-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';

import type { Tone } from '@/constants/colors';
import type { NotificationType } from '@/lib/api/generated/types.gen';

interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

const HIDDEN: Appearance = { icon: EyeOff, tone: 'neutral' };
const REMOVED: Appearance = { icon: Ban, tone: 'danger' };
const RESTORED: Appearance = { icon: Eye, tone: 'success' };

// No cream tone, because an unread row is cream.
export const NOTIFICATION_APPEARANCE: Record<NotificationType, Appearance> = {
  postCommented: { icon: MessageCircle, tone: 'info' },
  postHidden: HIDDEN,
  postRemoved: REMOVED,
  postRestored: RESTORED,
  commentHidden: HIDDEN,
  commentRemoved: REMOVED,
  commentRestored: RESTORED,
  reviewHidden: HIDDEN,
  reviewRemoved: REMOVED,
  reviewRestored: RESTORED,
  trialSelected: { icon: Gift, tone: 'solid' },
  trialNotSelected: { icon: Ticket, tone: 'neutral' },
  trialReviewDueSoon: { icon: AlarmClock, tone: 'solid' },
  trialReviewOverdue: { icon: AlarmClock, tone: 'danger' },
  trialDueDateExtended: { icon: CalendarPlus, tone: 'success' },
  catalogueRequestApproved: { icon: PackageCheck, tone: 'success' },
  catalogueRequestRejected: { icon: PackageX, tone: 'neutral' },
  inquiryAnswered: { icon: MailOpen, tone: 'info' },
  accountSuspended: { icon: ShieldAlert, tone: 'danger' },
  accountReinstated: { icon: ShieldCheck, tone: 'success' },
};

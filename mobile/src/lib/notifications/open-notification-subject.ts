import type { NotificationDetail, NotificationType } from '@/lib/api/generated/types.gen';
import { navigationRef, openTab } from '@/lib/navigation/navigation-ref';

const openPost = (postId: string) => navigationRef.navigate('Post', { postId });
const openMyReviews = () => navigationRef.navigate('MyReviews');
const openMyTrials = () => navigationRef.navigate('MyTrials');
const openCatalogueRequests = () => navigationRef.navigate('CatalogueRequests');

const SUBJECT_OPENERS: Record<NotificationType, (subjectId: string) => void> = {
  postCommented: openPost,
  postHidden: openPost,
  postRemoved: openPost,
  postRestored: openPost,
  commentHidden: openPost,
  commentRemoved: openPost,
  commentRestored: openPost,
  reviewHidden: openMyReviews,
  reviewRemoved: openMyReviews,
  reviewRestored: (productId) => navigationRef.navigate('Product', { productId }),
  trialSelected: openMyTrials,
  trialNotSelected: (eventId) => navigationRef.navigate('Trial', { eventId }),
  trialReviewDueSoon: openMyTrials,
  trialReviewOverdue: openMyTrials,
  trialDueDateExtended: openMyTrials,
  catalogueRequestApproved: openCatalogueRequests,
  catalogueRequestRejected: openCatalogueRequests,
  inquiryAnswered: () => navigationRef.navigate('Inquiries'),
  accountSuspended: () => navigationRef.navigate('InquiryForm'),
  accountReinstated: () => openTab('MyPage'),
};

export function openNotificationSubject({ type, subjectId }: NotificationDetail): void {
  SUBJECT_OPENERS[type](subjectId);
}

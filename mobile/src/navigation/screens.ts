import type { TabRootName } from '@/constants/routes';
import { DeleteAccountScreen } from '@/screens/account/delete-account-screen';
import { LicensesScreen } from '@/screens/account/licenses-screen';
import { MyPageScreen } from '@/screens/account/my-page-screen';
import { ProfileFormScreen } from '@/screens/account/profile-form-screen';
import { SettingsScreen } from '@/screens/account/settings-screen';
import { SignInScreen } from '@/screens/auth/sign-in-screen';
import { CatalogueRequestFormScreen } from '@/screens/catalogue-requests/catalogue-request-form-screen';
import { CatalogueRequestsScreen } from '@/screens/catalogue-requests/catalogue-requests-screen';
import { CommunityScreen } from '@/screens/community/community-screen';
import { MyPostsScreen } from '@/screens/community/my-posts-screen';
import { PostFormScreen } from '@/screens/community/post-form-screen';
import { PostScreen } from '@/screens/community/post-screen';
import { PostSearchScreen } from '@/screens/community/post-search-screen';
import { DictionaryEntryFormScreen } from '@/screens/dictionary/dictionary-entry-form-screen';
import { DictionaryEntryScreen } from '@/screens/dictionary/dictionary-entry-screen';
import { DictionaryScreen } from '@/screens/dictionary/dictionary-screen';
import { ModeratorDictionaryScreen } from '@/screens/dictionary/moderator-dictionary-screen';
import { CampaignFormScreen } from '@/screens/donations/campaign-form-screen';
import { CampaignScreen } from '@/screens/donations/campaign-screen';
import { CampaignsScreen } from '@/screens/donations/campaigns-screen';
import { ModeratorCampaignsScreen } from '@/screens/donations/moderator-campaigns-screen';
import { ModeratorErrorReportsScreen } from '@/screens/error-reports/moderator-error-reports-screen';
import { HomeScreen } from '@/screens/home/home-screen';
import { SearchScreen } from '@/screens/home/search-screen';
import { InquiriesScreen } from '@/screens/inquiries/inquiries-screen';
import { InquiryFormScreen } from '@/screens/inquiries/inquiry-form-screen';
import { ModeratorInquiryScreen } from '@/screens/inquiries/moderator-inquiry-screen';
import { LegalDocumentScreen } from '@/screens/legal/legal-document-screen';
import { AuditLogScreen } from '@/screens/moderator/audit-log-screen';
import { ModeratorMembersScreen } from '@/screens/moderator/moderator-members-screen';
import { ModeratorProductsScreen } from '@/screens/moderator/moderator-products-screen';
import { ModeratorRequestScreen } from '@/screens/moderator/moderator-request-screen';
import { ModeratorScreen } from '@/screens/moderator/moderator-screen';
import { ProductFormScreen } from '@/screens/moderator/product-form-screen';
import { NotificationsScreen } from '@/screens/notifications/notifications-screen';
import { PetFormScreen } from '@/screens/pets/pet-form-screen';
import { PointsScreen } from '@/screens/points/points-screen';
import { CatalogueScreen } from '@/screens/products/catalogue-screen';
import { CompareScreen } from '@/screens/products/compare-screen';
import { ProductScreen } from '@/screens/products/product-screen';
import { SavedProductsScreen } from '@/screens/products/saved-products-screen';
import { RecommendationsScreen } from '@/screens/recommendations/recommendations-screen';
import { BlockedMembersScreen } from '@/screens/reports/blocked-members-screen';
import { ReportScreen } from '@/screens/reports/report-screen';
import { MyReviewsScreen } from '@/screens/reviews/my-reviews-screen';
import { ProductReviewsScreen } from '@/screens/reviews/product-reviews-screen';
import { ReviewFormScreen } from '@/screens/reviews/review-form-screen';
import { TrialsScreen } from '@/screens/trials/trials-screen';
import { MyTrialsScreen } from '@/screens/trials/my-trials-screen';
import { ModeratorTrialsScreen } from '@/screens/trials/moderator-trials-screen';
import { TrialScreen } from '@/screens/trials/trial-screen';
import { ModeratorTrialScreen } from '@/screens/trials/moderator-trial-screen';
import { TrialApplicationFormScreen } from '@/screens/trials/trial-application-form-screen';
import { DeliveryAddressFormScreen } from '@/screens/trials/delivery-address-form-screen';
import { TrialEventFormScreen } from '@/screens/trials/trial-event-form-screen';

import { defineScreen, type ScreenDefinition } from './define-screen';

/** Screens that keep the tab bar. Any stack can open them; a deep link uses the tab given here. */
export const TAB_SCREENS: Record<TabRootName, ScreenDefinition[]> = {
  Home: [
    defineScreen('Home', HomeScreen, ''),
    defineScreen('Search', SearchScreen, 'search'),
    defineScreen('Recommendations', RecommendationsScreen, 'recommendations'),
    defineScreen('Notifications', NotificationsScreen, 'notifications'),
    defineScreen('Campaigns', CampaignsScreen, 'campaigns'),
    defineScreen('Trials', TrialsScreen, 'trials'),
  ],
  Catalogue: [
    defineScreen('Catalogue', CatalogueScreen, 'products'),
    defineScreen('Compare', CompareScreen, 'compare'),
  ],
  Dictionary: [
    defineScreen('Dictionary', DictionaryScreen, 'food-guide'),
    defineScreen('DictionaryEntry', DictionaryEntryScreen, 'food-guide/:entryId'),
  ],
  Community: [
    defineScreen('Community', CommunityScreen, 'community'),
    defineScreen('PostSearch', PostSearchScreen, 'community/search'),
  ],
  MyPage: [
    defineScreen('MyPage', MyPageScreen, 'me'),
    defineScreen('Points', PointsScreen, 'points'),
    defineScreen('SavedProducts', SavedProductsScreen, 'saved-products'),
    defineScreen('MyReviews', MyReviewsScreen, 'my-reviews'),
    defineScreen('Settings', SettingsScreen, 'settings'),
    defineScreen('CatalogueRequests', CatalogueRequestsScreen, 'product-requests'),
    defineScreen('Inquiries', InquiriesScreen, 'inquiries'),
    defineScreen('Moderator', ModeratorScreen, 'moderator'),
    defineScreen('ModeratorProducts', ModeratorProductsScreen, 'moderator/products'),
    defineScreen('ModeratorMembers', ModeratorMembersScreen, 'moderator/members'),
    defineScreen('ModeratorErrorReports', ModeratorErrorReportsScreen, 'moderator/error-reports'),
    defineScreen('AuditLog', AuditLogScreen, 'moderator/audit-log'),
    defineScreen('ModeratorCampaigns', ModeratorCampaignsScreen, 'moderator/campaigns'),
    defineScreen('ModeratorDictionary', ModeratorDictionaryScreen, 'moderator/food-guide'),
    defineScreen('BlockedMembers', BlockedMembersScreen, 'blocked-members'),
    defineScreen('MyPosts', MyPostsScreen, 'my-posts'),
    defineScreen('MyTrials', MyTrialsScreen, 'my-trials'),
    defineScreen('ModeratorTrials', ModeratorTrialsScreen, 'moderator/trials'),
  ],
};

/** Screens that cover the tab bar. */
export const FULL_SCREENS = [
  defineScreen('Product', ProductScreen, 'products/:productId'),
  defineScreen('ProductReviews', ProductReviewsScreen, 'products/:productId/reviews'),
  defineScreen('Campaign', CampaignScreen, 'campaigns/:campaignId'),
  defineScreen('LegalDocument', LegalDocumentScreen, 'legal/:documentType(terms|privacy)'),
  defineScreen('Licenses', LicensesScreen, 'licenses'),
  defineScreen('Post', PostScreen, 'posts/:postId'),
  defineScreen('Trial', TrialScreen, 'trials/:eventId'),
  defineScreen('ModeratorInquiry', ModeratorInquiryScreen, 'moderator/inquiries/:inquiryId'),
  defineScreen('ModeratorRequest', ModeratorRequestScreen, 'moderator/requests/:requestId'),
  defineScreen('ModeratorTrial', ModeratorTrialScreen, 'moderator/trials/:eventId'),
];

/** Screens that cover the tab bar and enter from the bottom. */
export const FORM_SCREENS = [
  defineScreen('SignIn', SignInScreen, 'sign-in'),
  defineScreen('ProfileForm', ProfileFormScreen, 'profile-form'),
  defineScreen('PetForm', PetFormScreen, 'pet-form'),
  defineScreen('DeleteAccount', DeleteAccountScreen, 'delete-account'),
  defineScreen('DictionaryEntryForm', DictionaryEntryFormScreen, 'food-form'),
  defineScreen('CampaignForm', CampaignFormScreen, 'campaign-form'),
  defineScreen('ReviewForm', ReviewFormScreen, 'review-form/:productId'),
  defineScreen('Report', ReportScreen, 'report/:targetType(post|comment|review)/:targetId'),
  defineScreen(
    'CatalogueRequestForm',
    CatalogueRequestFormScreen,
    'request-form/:type(newProduct|ingredient|correction)',
  ),
  defineScreen('ProductForm', ProductFormScreen, 'product-form'),
  defineScreen('InquiryForm', InquiryFormScreen, 'inquiry-form'),
  defineScreen('PostForm', PostFormScreen, 'post-form'),
  defineScreen('TrialApplicationForm', TrialApplicationFormScreen, 'trials/:eventId/apply'),
  defineScreen(
    'DeliveryAddressForm',
    DeliveryAddressFormScreen,
    'trials/:eventId/delivery-address',
  ),
  defineScreen('TrialEventForm', TrialEventFormScreen, 'trial-form'),
];

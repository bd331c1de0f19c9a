import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** Screens shown above the tab bar. Every tab's stack can open each of them. */
type TabStackParamList = {
  Home: undefined;
  Search: undefined;
  Notifications: undefined;
  Recommendations: undefined;

  Catalogue: { query?: string } | undefined;
  Compare: undefined;
  SavedProducts: undefined;

  Dictionary: { query?: string } | undefined;
  DictionaryEntry: { entryId: string };

  Community: undefined;
  PostSearch: undefined;
  MyPosts: undefined;
  BlockedMembers: undefined;

  Trials: undefined;
  MyTrials: undefined;

  Points: undefined;
  Campaigns: undefined;

  MyPage: undefined;
  MyReviews: undefined;
  CatalogueRequests: undefined;
  Inquiries: undefined;
  Settings: undefined;

  Moderator: undefined;
  ModeratorProducts: undefined;
  ModeratorDictionary: undefined;
  ModeratorTrials: undefined;
  ModeratorCampaigns: undefined;
  ModeratorMembers: undefined;
  ModeratorErrorReports: undefined;
  AuditLog: undefined;
};

export interface ReviewFilters {
  keyword?: string;
  rating?: number;
  hasSameBreed?: boolean;
  excludesSponsored?: boolean;
}

/** Screens that cover the tab bar: forms, and screens with a pinned action. */
type FullScreenParamList = {
  SignIn: undefined;
  ProfileForm: undefined;
  PetForm: { petId?: string; species?: 'dog' | 'cat' } | undefined;
  DeleteAccount: undefined;
  Licenses: undefined;
  LegalDocument: { documentType: 'terms' | 'privacy' };

  Product: { productId: string };
  ProductReviews: { productId: string } & ReviewFilters;
  ReviewForm: { productId: string };
  ProductForm: { productId: string } | undefined;

  DictionaryEntryForm: { entryId: string } | undefined;

  Post: { postId: string };
  PostForm: { postId?: string; board?: 'daily' | 'tips' | 'worries' } | undefined;
  Report: { targetType: 'review' | 'post' | 'comment'; targetId: string };

  Trial: { eventId: string };
  TrialApplicationForm: { eventId: string };
  DeliveryAddressForm: { eventId: string };
  ModeratorTrial: { eventId: string };
  TrialEventForm: { eventId: string } | undefined;

  Campaign: { campaignId: string };
  CampaignForm: { campaignId: string } | undefined;

  CatalogueRequestForm: {
    type: 'newProduct' | 'ingredient' | 'correction';
    productId?: string;
    query?: string;
  };
  ModeratorRequest: { requestId: string };

  InquiryForm: undefined;
  ModeratorInquiry: { inquiryId: string };
};

export type TabRootName = 'Home' | 'Catalogue' | 'Dictionary' | 'Community' | 'MyPage';

export type TabParamList = Record<
  `${TabRootName}Tab`,
  NavigatorScreenParams<TabStackParamList> | undefined
>;

export type RootStackParamList = TabStackParamList &
  FullScreenParamList & { Tabs: NavigatorScreenParams<TabParamList> | undefined };

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}

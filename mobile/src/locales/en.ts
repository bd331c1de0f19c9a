import account from './en/account.json';
import auth from './en/auth.json';
import catalogueRequests from './en/catalogue-requests.json';
import common from './en/common.json';
import community from './en/community.json';
import dictionary from './en/dictionary.json';
import donations from './en/donations.json';
import errorReports from './en/error-reports.json';
import errors from './en/errors.json';
import home from './en/home.json';
import inquiries from './en/inquiries.json';
import media from './en/media.json';
import moderator from './en/moderator.json';
import notifications from './en/notifications.json';
import pets from './en/pets.json';
import points from './en/points.json';
import products from './en/products.json';
import recommendations from './en/recommendations.json';
import reports from './en/reports.json';
import reviews from './en/reviews.json';
import trials from './en/trials.json';
import ui from './en/ui.json';

/** One i18next namespace per feature. */
export const en = {
  account,
  auth,
  'catalogue-requests': catalogueRequests,
  common,
  community,
  dictionary,
  donations,
  'error-reports': errorReports,
  errors,
  home,
  inquiries,
  media,
  moderator,
  notifications,
  pets,
  points,
  products,
  recommendations,
  reports,
  reviews,
  trials,
  ui,
};

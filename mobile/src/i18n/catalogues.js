import files from '@childcare/rules/text/files';
import ledger from '@childcare/rules/text/ledger';
import problems from '@childcare/rules/text/problems';
import reasons from '@childcare/rules/text/reasons';

import availability from './availability';
import bookingActions from './bookingActions';
import bookingDetail from './bookingDetail';
import bookings from './bookings';
import chat from './chat';
import common from './common';
import earnings from './earnings';
import formats from './formats';
import home from './home';
import media from './media';
import notifications from './notifications';
import onboarding from './onboarding';
import profile from './profile';
import reviews from './reviews';
import services from './services';
import settings from './settings';
import signIn from './signIn';
import stories from './stories';
import wallet from './wallet';

// prettier-ignore
export const CATALOGUES = [
  availability,
  bookingActions,
  bookingDetail,
  bookings,
  chat,
  common,
  earnings,
  files,
  formats,
  home,
  ledger,
  media,
  notifications,
  onboarding,
  problems,
  profile,
  reasons,
  reviews,
  services,
  settings,
  signIn,
  stories,
  wallet,
];

import files from '@childcare/rules/text/files';
import problems from '@childcare/rules/text/problems';
import reasons from '@childcare/rules/text/reasons';

import chat from './chat';
import common from './common';
import formats from './formats';
import media from './media';
import onboarding from './onboarding';
import profile from './profile';
import reviews from './reviews';
import services from './services';
import settings from './settings';
import signIn from './signIn';
import stories from './stories';

// prettier-ignore
export const CATALOGUES = [
  chat,
  common,
  files,
  formats,
  media,
  onboarding,
  problems,
  reasons,
  profile,
  reviews,
  services,
  settings,
  signIn,
  stories,
];

import problems from '@childcare/rules/text/problems';
import reasons from '@childcare/rules/text/reasons';

import common from './common';
import formats from './formats';
import onboarding from './onboarding';
import signIn from './signIn';

// prettier-ignore
export const CATALOGUES = [
  common,
  formats,
  onboarding,
  problems,
  reasons,
  signIn,
];

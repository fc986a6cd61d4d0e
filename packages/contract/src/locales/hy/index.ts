import { accountNotices } from './account-notices';
import { booking } from './booking';
import { call } from './call';
import { common } from './common';
import { complaint } from './complaint';
import { consent } from './consent';
import { consentNotices } from './consent-notices';
import { covid } from './covid';
import { directory } from './directory';
import { doctor } from './doctor';
import { erasure } from './erasure';
import { errors } from './errors';
import { frame } from './frame';
import { help } from './help';
import { helpNotices } from './help-notices';
import { home } from './home';
import { inbox } from './inbox';
import { input } from './input';
import { paymentNotices } from './payment-notices';
import { payments } from './payments';
import { profile } from './profile';
import { record } from './record';
import { resultNotices } from './result-notices';
import { sharing } from './sharing';
import { signIn } from './sign-in';
import { visitNotices } from './visit-notices';
import { visits } from './visits';

export const hy = {
  accountNotices,
  booking,
  call,
  common,
  complaint,
  consent,
  consentNotices,
  sharing,
  covid,
  directory,
  doctor,
  erasure,
  errors,
  frame,
  help,
  helpNotices,
  home,
  inbox,
  input,
  paymentNotices,
  payments,
  profile,
  record,
  resultNotices,
  signIn,
  visitNotices,
  visits,
};

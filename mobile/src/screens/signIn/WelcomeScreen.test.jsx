import { act, screen, waitFor } from '@testing-library/react-native';

import { NO_REPLY, refusal, serve } from '../../../test/memoryServer';
import { press, renderScreen, typeInto } from '../../../test/render';
import { noteServerTime, useClockStore } from '../../stores/clock';
import { currentSession } from '../../stores/session';
import WelcomeScreen from './WelcomeScreen';

const ROUTES = {
  'POST /auth/otp/request': { resendAfterSeconds: 60 },
  'POST /auth/otp/verify': ({ body }) => {
    if (body.code !== '123456')
      throw refusal(422, 'invalid_input', 'Check the fields', {
        fields: { code: 'That code is not right' },
      });
    return { accessToken: 'access', refreshToken: 'refresh', isNew: true };
  },
};

const typeCode = (code) => typeInto('Sign-in code', code);
const signedIn = () =>
  waitFor(() => expect(currentSession()).toMatchObject({ accessToken: 'access' }));

async function askForCode(contact) {
  await renderScreen(<WelcomeScreen />, { provider: null });
  await typeInto('Phone number or e-mail', contact);
  await press('Send code');
}

afterEach(() => act(() => useClockStore.setState({ offset: 0 })));

test.each([
  ['050 123 4567', { phone: '050 123 4567' }, '١٢٣ ٤٥٦'],
  [
    ' nanny@example.com ',
    { email: 'nanny@example.com' },
    'Your code is 123456. It lasts 5 minutes.',
  ],
])('%s signs in with a code as people type or paste it', async (contact, body, code) => {
  const calls = serve(ROUTES);
  await askForCode(contact);
  await typeCode(code);
  await signedIn();
  expect(calls.map((call) => call.body)).toEqual([
    body,
    { target: contact.trim(), code: '123456' },
  ]);
});

test('a number typed in Arabic digits is shown in Western ones, which keep their order', async () => {
  serve(ROUTES);
  await askForCode('٠٥٠ ١٢٣ ٤٥٦٧');
  expect(await screen.findByText('050 123 4567')).toBeOnTheScreen();
});

test('a wrong code is refused inline, and typing on starts a new one', async () => {
  serve(ROUTES);
  await askForCode('0501234567');
  await typeCode('999999');
  expect(await screen.findByRole('alert')).toHaveTextContent('That code is not right');
  await typeCode('9999991');
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('1');
  await typeCode('123456');
  await signedIn();
});

test('a slow call shows a spinner, and can be tried again when it fails', async () => {
  let giveUp;
  serve({ 'POST /auth/otp/request': () => new Promise((resolve, reject) => (giveUp = reject)) });
  await askForCode('0501234567');
  await screen.findByRole('button', { name: 'Send code', busy: true });
  await waitFor(() => expect(giveUp).toBeDefined());
  await act(async () => giveUp(NO_REPLY));
  await screen.findByText(/could not reach the server/);
  serve(ROUTES);
  await press('Send code');
  expect(await screen.findByText('0501234567')).toBeOnTheScreen();
});

test('a new code can be asked for after a minute', async () => {
  const calls = serve(ROUTES);
  await askForCode('0501234567');
  expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();
  act(() => noteServerTime(Date.now() + 61_000));
  await press('Send a new code');
  await screen.findByText('A new code is on its way');
  expect(calls).toHaveLength(2);
});

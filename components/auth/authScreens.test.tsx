import { MS_PER_MINUTE } from '@harupum/domain/time';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { selectAccount, selectHasProfile } from '@/store/account/accountSelectors';
import { selectUserId } from '@/store/session/sessionSelectors';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';
import { waitUntil } from '@/test/waitUntil';

const NEW_USER_LOGIN = { identifier: 'new@example.com', name: '', trade: '' };

async function requestCode(identifier = '01012345678') {
  await fireEvent.changeText(await screen.findByLabelText('Mobile number'), identifier);
  await pressButton('Get code');
}

async function openCodeStep() {
  const phone = await renderApp({ login: null });
  await requestCode();
  await screen.findByText('Enter the code');
  return phone;
}

function pasteCode(text) {
  return userEvent.paste(screen.getAllByLabelText('Sign-in code')[0], text);
}

describe('identifier step', () => {
  test('offers only e-mail when the server has no phone sign-in', async () => {
    const api = await startFakeApi();
    api.respondWith('GET', '/auth/methods', 200, { methods: ['email'] });

    await renderApp({ backend: api, login: null });

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Phone' })).toBeNull();
  });

  test('displays an inline error for an incomplete number', async () => {
    await renderApp({ login: null });

    await requestCode('010-12');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Check the mobile number/);
  });

  test('keeps the number when the server is unreachable', async () => {
    const phone = await renderApp({ login: null });
    phone.setOnline(false);

    await requestCode('010 1234 5678');

    expect(await screen.findByRole('alert')).toHaveTextContent(/try again/);
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('010 1234 5678');
  });

  test('says that unsent records are kept when the session has expired', async () => {
    const api = await startFakeApi();
    const phone = await renderApp({ backend: api });

    api.accountsByToken.clear();
    await phone.runSync();

    expect(await screen.findByText(/Unsent records are kept/)).toBeOnTheScreen();
  });

  test("removes an expired session's records on request", async () => {
    const api = await startFakeApi();
    const phone = await renderApp({ backend: api });
    api.accountsByToken.clear();
    await phone.runSync();

    await pressButton('Remove records from this phone');
    await pressButton('Sign out');

    await waitFor(() => expect(selectUserId(phone.getState())).toBeNull());
  });
});

describe('code step', () => {
  test('signs in when the last digit is typed', async () => {
    await openCodeStep();

    for (const [index, digit] of [...'123456'].entries()) {
      await userEvent.type(screen.getAllByLabelText('Sign-in code')[index], digit);
    }

    expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  });

  test.each(['123456', '123 456'])('signs in when %s is pasted', async (text) => {
    await openCodeStep();

    await pasteCode(text);

    expect(await screen.findByText('Welcome')).toBeOnTheScreen();
  });

  test('asks the system to autofill the code', async () => {
    await openCodeStep();

    expect(screen.getAllByLabelText('Sign-in code')[0].props).toMatchObject({
      textContentType: 'oneTimeCode',
      autoComplete: 'one-time-code',
    });
  });

  test('displays and announces the error for a wrong code', async () => {
    const expectedMessage = "That code isn't right. Check it and try again.";
    await openCodeStep();

    await pasteCode('000000');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedMessage);
  });

  test('uses one attempt for a pasted code', async () => {
    const phone = await openCodeStep();

    await pasteCode('000000');
    await screen.findByRole('alert');

    expect(phone.network.findRequests('POST', '/auth/verify')).toHaveLength(1);
  });

  test('uses one attempt for a code that is typed over a wrong one', async () => {
    const phone = await openCodeStep();
    await pasteCode('000000');
    await screen.findByRole('alert');

    for (const [index, digit] of [...'123456'].entries()) {
      await fireEvent.changeText(screen.getAllByLabelText('Sign-in code')[index], digit);
    }
    await pressButton('Sign in');

    await screen.findByText('Welcome');
    const requests = phone.network.findRequests('POST', '/auth/verify');
    expect(requests.map(({ body }) => body.code)).toEqual(['000000', '123456']);
  });

  test('requests a new code after the resend delay', async () => {
    const phone = await openCodeStep();
    phone.timeSource.advance(MS_PER_MINUTE);

    await pressButton('Send a new code');
    await screen.findByText('We sent a new code');

    expect(phone.network.findRequests('POST', '/auth/request')).toHaveLength(2);
  });

  test('keeps the number when the user goes back', async () => {
    await openCodeStep();

    await pressButton('Change number');

    expect(await screen.findByLabelText('Mobile number')).toHaveDisplayValue('010-1234-5678');
  });
});

describe('profile step', () => {
  test('requires a name', async () => {
    await renderApp({ login: NEW_USER_LOGIN });

    await pressButton('Get started');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  test('saves a trade that was suggested for a synonym', async () => {
    const phone = await renderApp({ login: NEW_USER_LOGIN });
    await userEvent.paste(await screen.findByLabelText('Name'), '김철수');
    await userEvent.paste(screen.getByLabelText('Trade'), '알곤');

    await userEvent.press(await screen.findByRole('radio', { name: 'Welding' }));
    await pressButton('Get started');

    await waitUntil(() => selectHasProfile(phone.getState()));
    expect(selectAccount(phone.getState())).toMatchObject({ name: '김철수', trade: 'Welding' });
  });
});

import { api } from '@portal/contract';
import { AxiosError } from 'axios';
import { call, httpClient } from './http';

jest.mock('./connection', () => ({ online: { subscribe() {} }, noteReachable() {} }));

function failureAfter(data: unknown) {
  httpClient.defaults.adapter = async (config) => {
    const response = { status: 409, statusText: '', headers: {}, config, data };
    throw new AxiosError('Refused', AxiosError.ERR_BAD_REQUEST, config, null, response);
  };
  return call(api.getMe, {}).catch((failure) => failure);
}

test('a refusal that only a newer server knows is shown in its words', async () => {
  const message = 'This clinic is closed.';
  expect(await failureAfter({ code: 'clinic_closed', message })).toEqual({
    code: 'internal',
    message,
  });
});

test.each(['<h1>Sign in to Wi-Fi</h1>', { message: 'Bad gateway' }, { code: 502, message: 'No' }])(
  'a proxy’s reply of %j means no connection',
  async (data) => expect(await failureAfter(data)).toMatchObject({ code: 'offline' }),
);

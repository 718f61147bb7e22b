import { expect, it } from 'vitest';

import { createClub } from './support/club';
import { useTestServer } from './support/suite';

const server = useTestServer();
const newPassword = 'a fresh cue tip';
const signIn = (email: string, password: string) =>
  server.api.call('POST', '/auth/signin', { email, password });
const reset = (email: string, resetCode: string) =>
  server.api.call('POST', '/auth/reset', { email, resetCode, newPassword });

const withCode = async () => {
  const club = await createClub(server);
  const cashier = await club.addStaff();
  const { resetCode } = await club.api.post(`/staff/${cashier.staffId}/reset-code`);
  return { club, cashier, resetCode };
};

it('changes a password, and signs out only the other devices', async () => {
  const { api, email, password } = await createClub(server);
  const { token } = await server.api.post('/auth/signin', { email, password });
  const wrong = await api.call('POST', '/auth/password', { password: 'no', newPassword });
  expect(JSON.stringify(wrong.body)).toContain('wrong_password');
  await api.post('/auth/password', { password, newPassword });
  expect((await api.call('GET', '/me')).status).toBe(200);
  expect((await server.api.withToken(token).call('GET', '/me')).status).toBe(401);
  expect((await signIn(email, password)).status).toBe(401);
  expect((await signIn(email, newPassword)).status).toBe(200);
});

it('takes a code once, and signs out everywhere', async () => {
  const { cashier, resetCode } = await withCode();
  expect((await reset(cashier.email, ` ${resetCode.toLowerCase()}`)).status).toBe(204);
  expect((await cashier.api.call('GET', '/me')).status).toBe(401);
  expect((await signIn(cashier.email, newPassword)).status).toBe(200);
  expect(JSON.stringify((await reset(cashier.email, resetCode)).body)).toContain('wrong_code');
});

it('locks after five wrong codes, and lets a code expire', async () => {
  const { cashier, resetCode } = await withCode();
  for (let tries = 0; tries < 5; tries++) await reset(cashier.email, '00000000');
  expect((await reset(cashier.email, resetCode)).status).toBe(429);
  server.clock.advance({ hours: 25 });
  expect(JSON.stringify((await reset(cashier.email, resetCode)).body)).toContain('wrong_code');
});

it('gives codes only to the owner, for their own staff', async () => {
  const { club, cashier } = await withCode();
  const other = await createClub(server);
  const ownPath = `/staff/${club.staffId}/reset-code`;
  expect((await cashier.api.call('POST', ownPath)).status).toBe(403);
  expect((await club.api.call('POST', ownPath)).status).toBe(403);
  expect((await other.api.call('POST', ownPath)).status).toBe(404);
});

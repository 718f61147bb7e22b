import { expect, it } from 'vitest';

import { connectLive, createClub } from './support';
import { useTestServer } from './support/suite';

const server = useTestServer();

it("tells a device of its own club's and branches' changes only", async () => {
  const [club, rival] = [await createClub(server), await createClub(server)];
  const { orgId, branchId } = club;
  const otherBranchId = await club.addBranch();
  const { messages } = await connectLive(server.url, (await club.addStaff()).token);
  server.platform.publish({ orgId, topic: 'floor', branchId: otherBranchId });
  server.platform.publish({ orgId: rival.orgId, topic: 'members' });
  server.platform.publish({ orgId, topic: 'floor', branchId });
  await club.api.patch(`/organisations/${orgId}`, { name: 'New' });
  await expect
    .poll(() => messages, { timeout: 30_000 })
    .toEqual([{ topic: 'ready' }, { topic: 'floor', branchId }, { topic: 'access' }]);
});

it('closes on an unknown token, a sign-out and a suspension', async () => {
  const club = await createClub(server);
  expect(await (await connectLive(server.url, 'made-up')).closed).toBe(4401);
  const cashier = await club.addStaff();
  const ofOwner = await connectLive(server.url, club.token);
  const ofCashier = await connectLive(server.url, cashier.token);
  await server.asOwner((db) =>
    db
      .updateTable('staff')
      .set({ status: 'suspended' })
      .where('id', '=', cashier.staffId)
      .execute(),
  );
  await club.api.post('/auth/signout');
  expect(await Promise.all([ofOwner.closed, ofCashier.closed])).toEqual([4401, 4403]);
});

import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  addReward,
  backendForFile,
  decide,
  doCheck,
  inTurn,
  pointsOf,
  refusal,
  refused,
  request,
} from '../support/harness';

const backend = await backendForFile();

async function studentWith100() {
  const { school, student } = await backend.schoolWithStudent();
  await doCheck(student);
  return { school, student, teacher: await school.addTeacher() };
}

test('a request holds the cost at once; approval takes the stock and is final', async () => {
  const { student, teacher } = await studentWith100();
  const rewardId = await addReward(teacher, 100, 2);
  const { id, status } = await request(student, rewardId);
  expect([status, await pointsOf(student)]).toEqual(['pending', 0]);
  expect((await student.call('listRewards')).items).toEqual([
    { id: rewardId, name: 'Sticker', kind: 'other', cost: 100, stock: 2 },
  ]);
  expect((await teacher.call('listExchanges')).items).toMatchObject([
    { id, student: { id: student.id, grade: 3, classNo: 1, number: 1 } },
  ]);
  expect(await decide(teacher, id, 'approved')).toEqual({ id, status: 'approved' });
  for (const again of ['approved', 'rejected'] as const)
    expect(await refused(decide(teacher, id, again))).toBe('409 already_decided');
  expect((await student.call('listRewards')).items).toMatchObject([{ stock: 1 }]);
  expect(await pointsOf(student)).toBe(0);
});

test('a request needs the points, the stock, and fewer than three waiting', async () => {
  const { student, teacher } = await studentWith100();
  expect(await refused(request(student, await addReward(teacher, 101)))).toBe(
    '409 not_enough_points',
  );
  expect(await refused(request(student, await addReward(teacher, 1, 0)))).toBe('409 out_of_stock');
  const unlimited = await addReward(teacher, 1);
  const [first] = await inTurn(3, () => request(student, unlimited));
  expect(await refused(request(student, unlimited))).toBe('409 too_many_pending');
  await decide(teacher, first!.id, 'approved');
  await request(student, unlimited);
  expect(await pointsOf(student)).toBe(96);
});

test('approval with no stock left is refused, and the request can wait or be rejected', async () => {
  const { student, teacher } = await studentWith100();
  const rewardId = await addReward(teacher, 10, 1);
  const [first, second] = await inTurn(2, () => request(student, rewardId));
  await decide(teacher, first!.id, 'approved');
  expect(await refused(decide(teacher, second!.id, 'approved'))).toBe('409 out_of_stock');
  await teacher.call('changeReward', { params: { id: rewardId }, body: { stock: null } });
  await decide(teacher, second!.id, 'approved');
  expect((await student.call('listRewards')).items).toMatchObject([{ stock: null }]);
});

test('a retry with the same id holds nothing more, and a classmate cannot use that id', async () => {
  const { school, student, teacher } = await studentWith100();
  const body = { id: randomUUID(), rewardId: await addReward(teacher, 100) };
  expect(await student.call('requestReward', { body })).toEqual(
    await student.call('requestReward', { body }),
  );
  await decide(teacher, body.id, 'rejected');
  expect(await student.call('requestReward', { body })).toEqual({
    id: body.id,
    status: 'rejected',
  });
  expect(await pointsOf(student)).toBe(100);
  expect(await refused((await school.addStudent()).call('requestReward', { body }))).toBe(
    '403 forbidden',
  );
});

test('a change of cost neither surprises a student nor alters a refund', async () => {
  const { student, teacher } = await studentWith100();
  const rewardId = await addReward(teacher, 30, 5);
  const { id } = await request(student, rewardId);
  await teacher.call('changeReward', {
    params: { id: rewardId },
    body: { cost: 60, name: 'Big sticker' },
  });
  expect(await refused(student.call('requestReward', { body: { rewardId, cost: 30 } }))).toBe(
    '409 cost_changed',
  );
  await decide(teacher, id, 'rejected');
  expect((await student.call('listPoints')).items[0]).toMatchObject({
    kind: 'exchangeRefund',
    amount: 30,
    rewardName: 'Sticker',
  });
  expect((await student.call('listRewards')).items).toMatchObject([{ cost: 60, stock: 5 }]);
});

test('deleting a reward refunds its pending requests and no others', async () => {
  const { student, teacher } = await studentWith100();
  const [doomed, kept] = [await addReward(teacher, 10), await addReward(teacher, 1)];
  await decide(teacher, (await request(student, doomed)).id, 'approved');
  await request(student, doomed);
  await request(student, kept);
  await inTurn(2, () => teacher.call('deleteReward', { params: { id: doomed } }));
  expect(await pointsOf(student)).toBe(89);
  expect((await student.call('listExchanges')).items).toMatchObject([
    { status: 'pending' },
    { status: 'rejected', cancelled: true },
    { status: 'approved' },
  ]);
  expect((await student.call('listRewards')).items).toMatchObject([{ id: kept }]);
  expect(await refused(request(student, doomed))).toBe('404 not_found');
});

test('a cost is a whole number from 1 to 1,000,000', async () => {
  const { admin } = await backend.newSchool();
  for (const cost of [0, 1.5, 1_000_001])
    expect(await refusal(addReward(admin, cost))).toMatchObject({ code: 'invalid', field: 'cost' });
  await addReward(admin, 1_000_000);
});

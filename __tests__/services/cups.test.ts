import { deleteCup, logCup } from '../../src/services/cups';
import { addCapsule, getCapsule, openContext } from '../support/fixtures';

test('undoing a cup logged at stock 0 returns no pod', async () => {
  const context = openContext();
  const capsuleId = await addCapsule(context, { stock: 0 });

  deleteCup(context, logCup(context, capsuleId).id);

  expect(getCapsule(context, capsuleId)).toMatchObject({ stock: 0, cupCount: 0 });
});

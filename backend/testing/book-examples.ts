import { addOrder, giveBack, giveCredit } from './records';

const delivered = (owner) => addOrder(owner, { deliver_now: true });
const undoing = ([{ id }]) => ({ params: { id }, body: { reason: 'Wrong order' } });

export const BOOK_EXAMPLES = {
  'POST /orders/:id/credits': async (owner) => ({
    params: { id: (await delivered(owner)).id },
    body: { amount: 100, reason: 'Late' },
  }),
  'POST /returns/:id/undo': async (owner) =>
    undoing((await giveBack(owner.ok, await delivered(owner))).returns),
  'POST /credits/:id/undo': async (owner) =>
    undoing((await giveCredit(owner.ok, await delivered(owner), 100)).credits),
  'GET /reports/changes': async () => ({ query: { day: '2026-01-15' } }),
  'POST /orders/:id/details': async (owner) => ({ params: { id: (await addOrder(owner)).id } }),
};

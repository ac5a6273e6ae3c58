import { routes } from '@kith/protocol';
import type { Api } from '../platform/http/handle';
import { transact } from '../platform/transaction';
import { createGoal, deleteGoal, markStep, updateGoal } from './changes';
import { addEntry, deleteEntry, updateEntry } from './entries';
import { getGoal, listAchievements, listGoals } from './views';

export function registerGoals({ ctx, handle }: Api): void {
  handle(routes.createGoal, ({ userId, body }) =>
    transact(ctx, tx => createGoal(tx, userId, body)),
  );

  handle(routes.listGoals, async ({ userId }) => ({
    goals: await listGoals(ctx, userId),
  }));

  handle(routes.listAchievements, async ({ userId }) => ({
    goals: await listAchievements(ctx, userId),
  }));

  handle(routes.getGoal, ({ userId, params }) =>
    getGoal(ctx, userId, params.id),
  );

  handle(routes.updateGoal, ({ userId, params, body }) =>
    transact(ctx, tx => updateGoal(tx, userId, params.id, body)),
  );

  handle(routes.deleteGoal, ({ userId, params }) =>
    transact(ctx, tx => deleteGoal(tx, userId, params.id)),
  );

  handle(routes.markGoalStep, ({ userId, params, body }) =>
    transact(ctx, tx => markStep(tx, userId, params, body.done)),
  );

  handle(routes.addGoalEntry, ({ userId, params, body }) =>
    transact(ctx, tx => addEntry(tx, userId, params.id, body)),
  );

  handle(routes.updateGoalEntry, ({ userId, params, body }) =>
    transact(ctx, tx => updateEntry(tx, userId, params, body)),
  );

  handle(routes.deleteGoalEntry, ({ userId, params }) =>
    transact(ctx, tx => deleteEntry(tx, userId, params)),
  );
}

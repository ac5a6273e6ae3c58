import type { World } from '../world';
import { hidden, own } from './kinds';

export function goalsCalls(world: World) {
  const { goal, bodies } = world;
  const byEntry = { entryId: world.entry.id };
  return {
    createGoal: own({ body: { ...bodies.goal, title: 'Mine' } }),
    listGoals: own(),
    listAchievements: own(),
    getGoal: hidden(goal),
    updateGoal: hidden(goal, { body: bodies.goal }),
    markGoalStep: hidden(goal, { body: { done: true } }, { index: 0 }),
    addGoalEntry: hidden(goal, { body: { amount: '1', note: 'Run' } }),
    updateGoalEntry: hidden(goal, { body: { amount: '2' } }, byEntry),
    deleteGoalEntry: hidden(goal, {}, byEntry),
    deleteGoal: hidden(goal),
  };
}

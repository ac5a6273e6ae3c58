import { routes, type Topic } from '@kith/protocol';
import { api, mutation, query } from '../../api';

const GOALS: Topic[] = ['goals'];
const KEEP = { keep: true };

export const goalsApi = api.injectEndpoints({
  endpoints: build => ({
    listGoals: query(build, routes.listGoals, GOALS, KEEP),
    listAchievements: query(build, routes.listAchievements, GOALS, KEEP),
    getGoal: query(build, routes.getGoal, GOALS, KEEP),
    createGoal: mutation(build, routes.createGoal, GOALS),
    updateGoal: mutation(build, routes.updateGoal, GOALS),
    deleteGoal: mutation(build, routes.deleteGoal, GOALS),
    markGoalStep: mutation(build, routes.markGoalStep, GOALS),
    addGoalEntry: mutation(build, routes.addGoalEntry, GOALS),
    updateGoalEntry: mutation(build, routes.updateGoalEntry, GOALS),
    deleteGoalEntry: mutation(build, routes.deleteGoalEntry, GOALS),
  }),
});

import { LIMITS, routes } from '@kith/protocol';
import { inBackground, JobQueue } from '../../../services/scheduling';
import type { SyncContext } from '../../context';
import { peopleLookedUp } from './peopleSlice';

/** Fetches names and avatars in batches. A kept one is shown meanwhile, and checked once a run. */
export class PeopleSync {
  private readonly jobs = new JobQueue();
  private readonly asked = new Set<string>();
  private readonly wanted = new Set<string>();

  constructor(private readonly context: SyncContext) {}

  need(ids: readonly string[]): void {
    const unasked = ids.filter(id => !this.asked.has(id));
    for (const id of unasked) {
      this.asked.add(id);
      this.wanted.add(id);
    }
    if (unasked.length > 0) this.resume();
  }

  refresh(): void {
    const known = Object.keys(this.context.getState().people);
    for (const id of [...known, ...this.asked]) this.wanted.add(id);
    this.resume();
  }

  resume(): void {
    inBackground(this.lookUpWanted());
  }

  lookUpWanted(): Promise<void> {
    return this.jobs.run('people', 'look up', () => this.lookUp());
  }

  private async lookUp() {
    const { http, dispatch } = this.context;
    while (this.wanted.size > 0) {
      const ids = [...this.wanted].slice(0, LIMITS.page);
      ids.forEach(id => this.wanted.delete(id));
      try {
        const body = { ids };
        const { people } = await http.call(routes.lookUpPeople, { body });
        dispatch(peopleLookedUp({ ids, people }));
      } catch (error) {
        ids.forEach(id => this.wanted.add(id));
        throw error;
      }
    }
  }
}

import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { normalizePath, type Rolldown } from 'vite';

const idOf = (path: string): string =>
  normalizePath(fileURLToPath(new URL(path, import.meta.url)));

const GUESTS = '../src/screens/auth/';
const BEFORE_SIGN_IN = [
  idOf('index.html'),
  ...readdirSync(idOf(GUESTS)).map(name => idOf(GUESTS + name)),
];
const CONVERSATION = idOf('../src/screens/conversation/ConversationScreen.tsx');

function loadedWith(
  roots: string[],
  graph: Rolldown.ChunkingContext,
): Set<string> {
  const ids = new Set(roots);
  for (const id of ids) {
    for (const next of graph.getModuleInfo(id)?.importedIds ?? []) {
      ids.add(next);
    }
  }
  return ids;
}

let sets: Record<'early' | 'conversation', Set<string>> | undefined;

/** What a conversation shares with other screens would be fifty small files, and a fetch for each. */
const conversation: Rolldown.CodeSplittingGroup = {
  debugName: 'conversation',
  name(id, graph) {
    sets ??= {
      early: loadedWith(BEFORE_SIGN_IN, graph),
      conversation: loadedWith([CONVERSATION], graph),
    };
    return sets.conversation.has(id) && !sets.early.has(id)
      ? 'conversation'
      : null;
  },
  // Nothing early imports from it, so the chunks form no circle.
  includeDependenciesRecursively: false,
};

/** With groups of our own, what a start needs is no longer put into one file by itself. */
const start: Rolldown.CodeSplittingGroup = {
  name: 'index',
  tags: ['$initial'],
};

export const chunks = [start, conversation];

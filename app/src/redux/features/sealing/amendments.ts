import {
  type MarkPurpose,
  type Mention,
  type Route,
  routes,
} from '@kith/protocol';

export type Amendment =
  | { purpose: 'message'; text: string; mentions?: Mention[] }
  | { purpose: MarkPurpose; value: unknown };

interface Body {
  text: string;
  mentions?: Mention[];
  emoji: string | null;
  options: number[];
}

/** What a call would change in a message, if it is one whose body must not reach the server of a sealed chat. */
export function amendmentOf(route: Route, given: unknown): Amendment | null {
  const body = given as Body;
  switch (route) {
    case routes.editMessage:
      return { purpose: 'message', text: body.text, mentions: body.mentions };
    case routes.react:
      return { purpose: 'reaction', value: body.emoji };
    case routes.vote:
      return { purpose: 'vote', value: body.options };
    case routes.endPoll:
      return { purpose: 'close', value: true };
    default:
      return null;
  }
}

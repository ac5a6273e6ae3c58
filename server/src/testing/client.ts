import { pathOf, type Route, type RouteName, routes } from '@kith/protocol';
import { createHash, randomUUID } from 'node:crypto';
import { io, type Socket } from 'socket.io-client';
import * as v from 'valibot';

export const hashOf = (phone: string) =>
  createHash('sha256').update(phone).digest('hex');

interface Input {
  params?: object;
  query?: object;
  body?: unknown;
  headers?: Record<string, string>;
}

/** A socket that records all that it hears. */
class Line {
  readonly events: { event: string; payload: any }[] = [];
  readonly socket: Socket;

  constructor(url: string, token: unknown, auth = {}) {
    this.socket = io(url, {
      transports: ['websocket'],
      auth: { token, ...auth },
      forceNew: true,
      reconnection: false,
    });
    this.socket.onAny((event, payload) => this.events.push({ event, payload }));
  }

  opened() {
    return new Promise<Line>((resolve, reject) => {
      this.socket.once('connect', () => resolve(this));
      this.socket.once('connect_error', reject);
    });
  }

  heard(event: string) {
    return this.events
      .filter(one => one.event === event)
      .map(one => one.payload);
  }

  /** The next such event from now on. */
  next(event: string, matches: (payload: any) => boolean = () => true) {
    return new Promise<any>(resolve => {
      const listener = (payload: any) => {
        if (!matches(payload)) return;
        this.socket.off(event, listener);
        resolve(payload);
      };
      this.socket.on(event, listener);
    });
  }

  /** Answers the ack. */
  send(payload: Record<string, unknown>) {
    const full = { clientId: randomUUID(), ...payload };
    const ack = this.next('message.ack', one => one.clientId === full.clientId);
    this.socket.emit('message.send', full);
    return ack;
  }

  /** A round trip: once it is back, all that was emitted to this socket before has arrived. */
  heartbeat(ask = {}) {
    const answer = this.next('heartbeat');
    this.socket.emit('heartbeat', ask);
    return answer;
  }
}

export class Client {
  accessToken = '';
  private readonly lines: Line[] = [];

  constructor(public url: string) {}

  /** A plain fetch with the bearer token. */
  fetch(path: string, init: RequestInit = {}) {
    const authorization = `Bearer ${this.accessToken}`;
    return fetch(this.url + path, {
      ...init,
      headers: { authorization, ...init.headers },
    });
  }

  request(name: RouteName, { params, query, body, headers }: Input = {}) {
    const route: Route = routes[name];
    const search = new URLSearchParams(JSON.parse(JSON.stringify(query ?? {})));
    const form = body instanceof FormData;
    return this.fetch(`${pathOf(route, params)}?${search}`, {
      method: route.method,
      headers: {
        ...(!form && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: form ? body : JSON.stringify(body),
    });
  }

  /** Answers whatever came. A success is checked against the route's schema. */
  async try(name: RouteName, input?: Input) {
    const route: Route = routes[name];
    const response = await this.request(name, input);
    const json = response.headers.get('content-type')?.includes('json');
    const answer: any = await (json ? response.json() : response.arrayBuffer());
    if (response.ok && route.response) v.parse(route.response, answer);
    const { status, headers: got } = response;
    return { status, headers: got, body: answer, code: answer?.error?.code };
  }

  /** Answers the body, and throws on a refusal. */
  async call(name: RouteName, input?: Input) {
    const { status, body } = await this.try(name, input);
    if (status >= 300) {
      throw new Error(`${name}: ${status} ${JSON.stringify(body)}`);
    }
    return body;
  }

  connect(auth?: object) {
    const line = new Line(this.url, this.accessToken, auth);
    this.lines.push(line);
    return line.opened();
  }

  close() {
    for (const line of this.lines) line.socket.close();
  }
}

/** One signed-in device of a user. It works against any running server. */
export class Person extends Client {
  id = '';
  phone = '';
  refreshToken = '';
  private ownLine: Line | undefined;

  static async signIn(url: string, name: string, phone: string, code: string) {
    const person = new Person(url);
    const { user, ...tokens } = await person.call('verifyCode', {
      body: { phone, code, deviceName: `${name}'s phone` },
    });
    Object.assign(person, tokens, { id: user.id, phone: user.phone });
    if (!user.displayName) {
      await person.call('updateMe', { body: { displayName: name } });
    }
    return person;
  }

  private async refresh() {
    if (!this.refreshToken) return false;
    const { status, body } = await new Client(this.url).try('refresh', {
      body: { refreshToken: this.refreshToken },
    });
    if (status === 200) Object.assign(this, body);
    return status === 200;
  }

  override async fetch(path: string, init?: RequestInit) {
    const response = await super.fetch(path, init);
    return response.status === 401 && (await this.refresh())
      ? super.fetch(path, init)
      : response;
  }

  /** This device's own socket, opened when first needed. */
  async line() {
    if (!this.ownLine?.socket.connected) {
      await this.refresh();
      this.ownLine = await this.connect();
    }
    return this.ownLine;
  }

  /** Saves these people's numbers, which puts them in the Circle. */
  save(...people: Person[]) {
    const hashes = people.map(person => hashOf(person.phone));
    return this.call('matchContacts', { body: { hashes } });
  }

  direct(other: Person) {
    const body = { type: 'direct', userId: other.id };
    return this.call('createChat', { body });
  }

  group(title: string, members: Person[]) {
    const memberIds = members.map(member => member.id);
    const body = { type: 'group', title, memberIds };
    return this.call('createChat', { body });
  }

  /** Answers the ack. */
  async send(chat: { id: string }, content: string | object) {
    const fields = typeof content === 'string' ? { text: content } : content;
    return (await this.line()).send({ chatId: chat.id, ...fields });
  }

  /** Answers the message, and throws unless it was sent. */
  async say(chat: { id: string }, content: string | object) {
    const ack = await this.send(chat, content);
    if (ack.status !== 'sent') throw new Error(JSON.stringify(ack));
    return ack.message;
  }

  /** Waits until the server has stored the mark. */
  async read({ id, chatId, seq }: any) {
    const line = await this.line();
    const stored = line.next(
      'read.own',
      mark => mark.chatId === chatId && mark.lastReadSeq >= seq,
    );
    line.socket.emit('read', { chatId, lastReadMessageId: id });
    await stored;
  }

  async chats() {
    return (await this.call('listChats')).chats;
  }

  chat({ id }: { id: string }) {
    return this.call('getChat', { params: { id } });
  }

  async messages({ id }: { id: string }, query: object = { limit: 200 }) {
    return (await this.call('listMessages', { params: { id }, query }))
      .messages;
  }

  /** The texts in a chat, without notices. */
  async texts(chat: { id: string }) {
    const messages = await this.messages(chat);
    return messages.filter(one => one.clientId).map(one => one.text);
  }
}

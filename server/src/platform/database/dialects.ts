import {
  type BinaryOperationNode,
  type Compilable,
  CompiledQuery,
  type DatabaseConnection,
  type Driver,
  OperatorNode,
  PostgresDialect,
  PostgresQueryCompiler,
  PrimitiveValueListNode,
  type QueryCompiler,
  type SelectModifierNode,
  sql,
  SqliteDialect,
  type SqliteDialectConfig,
  SqliteDriver,
  SqliteQueryCompiler,
} from 'kysely';
import type { WatchedPostgresDriver } from './postgres';

// These let one query serve both databases. `where(column, 'in', list)` binds
// the list as one parameter, so that it may be empty or huge and the statement
// stays the same; `forUpdate()` is dropped for SQLite, which has one writer.

export type Clock = () => number;

const CLOCK = Symbol('clock');

/** The server's time when the query is run. */
export const NOW = sql<number>`${CLOCK}`;

let forLater = false;

/** For a query that is kept. Where it has `NOW`, its parameter is the clock itself, to be read at each run. */
export function compileForLater(query: Compilable): CompiledQuery {
  forLater = true;
  try {
    return query.compile();
  } finally {
    forLater = false;
  }
}

function bound(value: unknown, now: Clock): unknown {
  if (value !== CLOCK) return value;
  return forLater ? now : now();
}

function listIn(node: BinaryOperationNode): readonly unknown[] | null {
  return OperatorNode.is(node.operator) &&
    node.operator.operator === 'in' &&
    PrimitiveValueListNode.is(node.rightOperand)
    ? node.rightOperand.values
    : null;
}

class SqliteCompiler extends SqliteQueryCompiler {
  constructor(private readonly now: Clock) {
    super();
  }

  protected override appendValue(value: unknown): void {
    super.appendValue(bound(value, this.now));
  }

  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = listIn(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(' in (select value from json_each(');
    this.appendValue(list);
    this.append('))');
  }

  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (node.modifier !== 'ForUpdate') super.visitSelectModifier(node);
  }
}

class PostgresCompiler extends PostgresQueryCompiler {
  constructor(private readonly now: Clock) {
    super();
  }

  protected override appendValue(value: unknown): void {
    super.appendValue(bound(value, this.now));
  }

  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = listIn(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(' = any(');
    this.appendValue(list);
    this.append(')');
  }
}

export class ImmediateDriver extends SqliteDriver {
  // Takes the write lock first, so that a `kith` command beside the server
  // makes a transaction wait and not fail halfway.
  override async beginTransaction(link: DatabaseConnection): Promise<void> {
    await link.executeQuery(CompiledQuery.raw('begin immediate'));
  }

  // After some errors, a full disk among them, SQLite has rolled back already,
  // and its complaint about that would hide the cause.
  override async rollbackTransaction(link: DatabaseConnection): Promise<void> {
    await super.rollbackTransaction(link).catch((error: Error) => {
      if (!error.message.includes('no transaction is active')) throw error;
    });
  }
}

export class KithSqliteDialect extends SqliteDialect {
  constructor(
    config: SqliteDialectConfig,
    private readonly driver: Driver,
    private readonly now: Clock,
  ) {
    super(config);
  }

  override createDriver(): Driver {
    return this.driver;
  }

  override createQueryCompiler(): QueryCompiler {
    return new SqliteCompiler(this.now);
  }
}

export class KithPostgresDialect extends PostgresDialect {
  constructor(
    private readonly driver: WatchedPostgresDriver,
    private readonly now: Clock,
  ) {
    super({ pool: driver.pool });
  }

  override createDriver(): Driver {
    return this.driver;
  }

  override createQueryCompiler(): QueryCompiler {
    return new PostgresCompiler(this.now);
  }
}

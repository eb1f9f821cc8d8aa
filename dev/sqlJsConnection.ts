import type { Database, Statement } from "sql.js";

import type { SqlConnection, SqlValue } from "../src/db/connection";

/** Real SQLite, compiled to WebAssembly, for the preview, the tests and the benchmark. */
export function sqlJsConnection(db: Database): SqlConnection {
  function withStatement<Result>(sql: string, work: (statement: Statement) => Result): Result {
    const statement = db.prepare(sql);
    try {
      return work(statement);
    } finally {
      statement.free();
    }
  }

  return {
    exec: (sql) => void db.exec(sql),

    run: (sql, paramLists) =>
      withStatement(sql, (statement) => {
        for (const params of paramLists) statement.run(bindable(params));
      }),

    all: <Row>(sql: string, params: SqlValue[] = []) =>
      withStatement(sql, (statement) => {
        statement.bind(bindable(params));
        const columns = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const values = statement.get();
          const row: Record<string, unknown> = {};
          columns.forEach((column, index) => (row[column] = values[index]));
          rows.push(row as Row);
        }
        return rows;
      }),
  };
}

function bindable(params: SqlValue[]) {
  return params.map((value) => (typeof value === "boolean" ? Number(value) : value));
}

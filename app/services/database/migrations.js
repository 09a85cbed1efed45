// Migration n takes a database from `user_version` n to n + 1. Never edit a released one: append.

export const SETTINGS_MIGRATIONS = [
  `
  CREATE TABLE properties (name TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE widget_configs (position INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, json TEXT NOT NULL)
  `,
];

export const REPORT_MIGRATIONS = [
  `
  CREATE TABLE properties (name TEXT PRIMARY KEY, json TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE apps (sku TEXT PRIMARY KEY, apple_id TEXT, name TEXT, bundle_id TEXT) WITHOUT ROWID;

  CREATE TABLE requests (
    start_date TEXT NOT NULL,
    end_date TEXT NOT NULL,
    state TEXT NOT NULL,
    fetched_at INTEGER NOT NULL,
    PRIMARY KEY (start_date, end_date)
  ) WITHOUT ROWID;

  CREATE TABLE reports (
    id INTEGER PRIMARY KEY,
    start_date TEXT NOT NULL,
    end_date TEXT NOT NULL,
    source TEXT NOT NULL,
    rate_date TEXT NOT NULL,
    row_count INTEGER NOT NULL DEFAULT 0,
    units REAL NOT NULL DEFAULT 0,
    UNIQUE (start_date, end_date)
  );

  CREATE TABLE report_rows (
    report_id INTEGER NOT NULL,
    sku TEXT NOT NULL,
    app_sku TEXT NOT NULL,
    apple_id TEXT NOT NULL,
    title TEXT NOT NULL,
    version TEXT NOT NULL,
    product_type TEXT NOT NULL,
    units REAL NOT NULL,
    proceeds REAL NOT NULL,
    proceeds_currency TEXT NOT NULL,
    customer_price REAL NOT NULL,
    customer_currency TEXT NOT NULL,
    country TEXT NOT NULL,
    device TEXT NOT NULL,
    promo_code TEXT NOT NULL,
    subscription TEXT NOT NULL,
    subscription_period TEXT NOT NULL
  );
  CREATE INDEX report_rows_by_report ON report_rows (report_id);

  CREATE TABLE rate_tables (json TEXT NOT NULL);

  CREATE TABLE rates (
    rate_date TEXT NOT NULL,
    currency TEXT NOT NULL,
    rate REAL NOT NULL,
    PRIMARY KEY (rate_date, currency)
  ) WITHOUT ROWID;

  CREATE TABLE products (
    product_key TEXT PRIMARY KEY,
    app_sku TEXT NOT NULL,
    kind TEXT NOT NULL,
    title TEXT NOT NULL,
    apple_id TEXT NOT NULL,
    last_date TEXT NOT NULL
  ) WITHOUT ROWID;

  CREATE TABLE report_totals (
    report_id INTEGER NOT NULL,
    scope TEXT NOT NULL,
    downloads REAL NOT NULL,
    gross REAL NOT NULL,
    proceeds REAL NOT NULL,
    refunded_downloads REAL NOT NULL,
    refunded_gross REAL NOT NULL,
    refunded_proceeds REAL NOT NULL,
    updates REAL NOT NULL,
    redownloads REAL NOT NULL,
    PRIMARY KEY (scope, report_id)
  ) WITHOUT ROWID;

  CREATE TABLE breakdown_totals (
    report_id INTEGER NOT NULL,
    scope TEXT NOT NULL,
    dimension TEXT NOT NULL,
    key TEXT NOT NULL,
    downloads REAL NOT NULL,
    gross REAL NOT NULL,
    proceeds REAL NOT NULL,
    PRIMARY KEY (scope, dimension, report_id, key)
  ) WITHOUT ROWID;

  CREATE TABLE unconverted_totals (
    report_id INTEGER NOT NULL,
    app_sku TEXT NOT NULL,
    metric TEXT NOT NULL,
    currency TEXT NOT NULL,
    amount REAL NOT NULL,
    PRIMARY KEY (report_id, app_sku, metric, currency)
  ) WITHOUT ROWID
  `,
];

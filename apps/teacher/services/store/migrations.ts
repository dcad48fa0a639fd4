import { rewriteFirstFormat } from '../format-1/database';
import type { Transaction } from './database';

interface Migration {
  sql: string;
  /** Brings the stored rows to the new format. */
  rewrite?: (tx: Transaction) => Promise<void>;
}

/**
 * The phone's format version is the number of these applied. Add to the end; never edit one that is released.
 * `owner` is a teacher's id, or '' for what belongs to the phone itself.
 */
export const MIGRATIONS: Migration[] = [
  {
    sql: `create table key_values (owner text not null, key text not null, value text not null, primary key (owner, key));
  create table students (
    owner text not null, id text not null, circle_id text not null, student text not null, primary key (owner, id));
  create table days (
    owner text not null, student_id text not null, date text not null, day text not null,
    primary key (owner, student_id, date));
  create table outbox (owner text not null, key text not null, entry text not null, primary key (owner, key))`,
  },
  {
    sql: `alter table students add column status text not null default 'active';
    alter table students add column left_at integer;
    create table receipts (
      owner text not null, date text not null, student_id text not null, edited_at text not null,
      primary key (owner, date, student_id, edited_at)) without rowid`,
    rewrite: (tx) => rewriteFirstFormat(tx),
  },
];

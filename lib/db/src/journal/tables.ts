import { getTableConfig } from 'drizzle-orm/pg-core';
import { tables } from '../backup/rows';

interface Journalling {
  /** Columns that every sync writes. A restore keeps the backup's, or gives a new row their defaults. */
  except?: string[];
  /** Deleting one of its rows must leave no trace of that person in the file. */
  personal?: true;
}

/** The journal holds these tables as they are now, and a restore makes them so again. */
export const JOURNALLED: Record<string, Journalling> = {
  adjustments: { except: ['version'] },
  assistants: {},
  branches: {},
  cancellations: {},
  circles: { except: ['version', 'author_ids'] },
  ended_rights: {},
  erasures: {},
  facilities: {},
  levels: {},
  member_links: {},
  password_resets: {},
  refresh_tokens: {},
  review_weeks: {},
  sign_ins: {},
  students: {
    except: ['version', 'joined_version', 'settled', 'settled_before', 'recent', 'recent_before'],
    personal: true,
  },
  supervisors: {},
  teachers: { personal: true },
};

/** Each with the reason. */
export const NOT_JOURNALLED: Record<string, string> = {
  cursors: 'a cache, and a restore starts every feed over',
  journal_marks: "the journal's own work list",
  messages: 'they grant nothing, and praise returns with its record',
  rate_limits: 'they run out within the hour',
  settings: 'a restore sets those that change',
  student_days: 'phones resend them',
};

/** The file states these, so that a later release can read it. */
export interface Shape {
  name: string;
  key: string[];
  columns: string[];
}

export const SHAPES: Shape[] = tables
  .map(getTableConfig)
  .filter(({ name }) => name in JOURNALLED)
  .map(({ name, columns, primaryKeys }) => ({
    name,
    key: (primaryKeys[0]?.columns ?? columns.filter(({ primary }) => primary)).map((column) => column.name),
    columns: columns.map((column) => column.name).filter((column) => !JOURNALLED[name]!.except?.includes(column)),
  }));

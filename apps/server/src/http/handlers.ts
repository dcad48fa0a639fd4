import type { Reader, Route, RouteName, Routes } from '@tasmee/contract';
import type { ReviewKind } from '@tasmee/rules';
import type { Request } from 'express';
import type { output, ZodType } from 'zod';
import type { Caller, Member } from '../accounts/caller';
import type { Services } from '../services';

export interface Download {
  name: string;
  type: string;
  bytes: Buffer;
}

type CallerOf<R extends Route> = {
  anyone: null;
  bearer: Caller | null;
  teacher: Caller;
  member: Member;
  admin: Member;
}[R['openTo']];
type Parsed<Schema, File> = Schema extends ZodType ? output<Schema> : Schema extends 'file' ? File : undefined;
type Part<R, Key extends string, File> = R extends Record<Key, infer Schema> ? Parsed<Schema, File> : undefined;

/** A request that has passed its route's schemas and `openTo`. */
export interface Call<R extends Route> extends Services {
  caller: CallerOf<R>;
  reader: Reader;
  /** Whichever of these the route's path has. */
  params: { id: string; date: string; kind: ReviewKind };
  query: Part<R, 'query', never>;
  body: Part<R, 'body', Buffer>;
  request: Request;
}

/** A reply is only read, so the rules' readonly lists will do. */
type Frozen<T> = T extends Buffer ? T : T extends object ? { readonly [K in keyof T]: Frozen<T[K]> } : T;

export type Handler<R extends Route> = (
  call: Call<R>,
) => Promise<R extends { reply: unknown } ? Frozen<Part<R, 'reply', Download>> : void>;

export type Handlers = { [Name in RouteName]?: Handler<Routes[Name]> };

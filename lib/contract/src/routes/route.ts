import type * as z from 'zod';

/**
 * Who may call a route: anyone; a teacher or a family's link, which the handler tells apart; a signed-in teacher;
 * one who belongs to a facility; its admin.
 * What a member reaches within the facility is the handler's to check.
 */
type Callers = 'anyone' | 'bearer' | 'teacher' | 'member' | 'admin';

export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Its parameters are `:id`, `:date` and a review's `:kind`. */
  path: string;
  summary: string;
  openTo: Callers;
  query?: z.ZodObject;
  /** `file` is the request's own bytes. */
  body?: z.ZodType | 'file';
  /** Without a reply the status is 204, unless given. */
  reply?: z.ZodType | 'file';
  status?: 201 | 202;
}

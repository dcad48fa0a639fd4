import * as z from 'zod';
import { id } from './fields';

export const conversation = z
  .object({ id, kind: z.enum(['circle', 'parent']), studentId: id.optional() })
  .meta({ id: 'Conversation' });
export type Conversation = z.infer<typeof conversation>;

export const memberChoice = z.object({ member: z.enum(['parent', 'student']).optional() });

export const memberLink = z.object({ url: z.string(), token: z.string() }).meta({ id: 'MemberLink' });

import { AUDIENCES, CIRCLE_ACCESS, LIMITS } from '@tasmee/rules';
import * as z from 'zod';
import { chosenId, day, freeText, id, name, says, weekdays } from './fields';

const audience = z.enum(AUDIENCES);

export const circle = z
  .object({
    id,
    facilityId: id,
    branchId: id.nullable(),
    teacherId: id.nullable(),
    name: z.string(),
    remote: z.boolean(),
    weekdays: z.array(z.int()),
    audience,
    meetingUrl: z.string().nullable(),
    cover: z
      .object({ teacherId: id, until: day, endsAt: z.string().describe('The moment at which that day ends') })
      .nullable(),
    assistantIds: z.array(id),
    createdAt: z.string(),
    studentCount: z.int(),
    access: z.enum(CIRCLE_ACCESS).describe("The caller's reach into this circle"),
  })
  .meta({ id: 'Circle' });
export type Circle = z.infer<typeof circle>;

const meetingUrl = z
  .string()
  .trim()
  .max(500, says('meeting_url'))
  .regex(/^https:\/\/[^\s/?#@\\\p{C}]+([/?#][^\s\p{C}]*)?$/iu, says('meeting_url'));

const cover = z.object({
  teacherId: id,
  until: day,
  utcOffset: z.int().min(-720).max(840).optional().describe('Minutes east of UTC at which that day ends; 0 by default'),
});

export const createCircleBody = z.object({
  id: chosenId,
  name,
  weekdays,
  remote: z.boolean(),
  branchId: id.nullish(),
  audience: audience.optional(),
  meetingUrl: meetingUrl.nullish(),
  teacherId: id.optional(),
  cover: cover.nullish(),
  assistantIds: z.array(id).max(20, says('too_many_assistants')).optional(),
});
export const updateCircleBody = createCircleBody.omit({ id: true }).partial();
export const reviewWeekBody = z.object({ reviewOnly: z.boolean() });

export const searchQuery = z.object({ search: freeText(LIMITS.nameLength, 'name_length').default('') });

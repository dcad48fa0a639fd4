import { roundPages, toPages, toUnits } from '../amounts';
import { rungsFrom } from '../course';
import { addDays } from '../days';
import type { LevelFacts } from '../levels';
import { correctionOf } from '../placement';
import { stampDay, stampTime } from '../stamps';
import { climb } from '../standing';
import { inOrderOfEffect, type Adjustment, type AdjustmentKind, type StudentState } from '../students';
import { tallyOf } from '../tally';
import { courseIn } from './day-records';
import { isAhead } from './timing';
import { applied, refused, type Judging, type MoveChange, type PositionChange, type Verdict } from './types';

type Effects = Partial<Pick<Adjustment, 'pages' | 'restart' | 'add' | 'remove' | 'review' | 'reason'>>;

const kindOfMove = ({ pages, level, add = [], remove = [] }: MoveChange): AdjustmentKind =>
  pages || level ? 'correction' : add.length + remove.length > 0 ? 'memorised' : 'portion';

export function judgePosition(state: StudentState, change: PositionChange, judging: Judging): Verdict<StudentState> {
  const { id, date, editedAt } = change;
  const { profile, adjustments } = state;
  if (adjustments.some((stored) => stored.id === id)) return applied(state);
  if (isAhead(editedAt, judging)) return refused('clock_ahead');
  // A day of grace, for a sender who names their own day and leaves the stamp to the server.
  if (date > addDays(stampDay(editedAt), 1)) return refused('future_day');
  const course = courseIn(profile, judging);

  function store(kind: AdjustmentKind, effects: Effects, to?: LevelFacts) {
    const adjustment: Adjustment = {
      ...{ id, kind, date, savedAt: editedAt },
      pages: roundPages(effects.pages ?? 0),
      restart: effects.restart ?? null,
      add: effects.add ?? [],
      remove: effects.remove ?? [],
      review: effects.review ?? null,
      reason: effects.reason ?? '',
      fromLevelId: to ? course.level.id : null,
      fromLevelName: to ? course.level.name : null,
      toLevelName: to?.name ?? null,
      teacherId: judging.teacherId,
      createdAt: new Date(stampTime(editedAt)).toISOString(),
    };
    // The level's stamp only rises, so that after a restore the copy that saw the most changes wins.
    const last = profile.stamps.level;
    const level =
      last && stampTime(last) >= stampTime(editedAt) ? new Date(stampTime(last) + 1).toISOString() : editedAt;
    const stamps = { ...profile.stamps, level, ...(kind !== 'promotion' && { placement: editedAt }) };
    return applied({
      ...state,
      profile: to ? { ...profile, levelId: to.id, levelStartedAt: date, stamps } : profile,
      adjustments: inOrderOfEffect([...adjustments, adjustment]),
    });
  }

  switch (change.type) {
    case 'weak_page':
      return store('weak_page', change);

    case 'correction': {
      const tally = tallyOf(state);
      if (climb(tally, course).position + toUnits(change.pages) < 0) return refused('below_zero');
      return store('correction', { ...correctionOf(tally, course, change.pages), reason: change.reason });
    }

    case 'promotion': {
      const tally = tallyOf(state);
      // It names the level that it leaves, so a double tap or a second phone promotes once.
      if (profile.levelId !== change.fromLevelId) {
        const hasLeft = adjustments.some(({ fromLevelId }) => fromLevelId === change.fromLevelId);
        const liesAhead = rungsFrom(course, tally.bookmark).some(({ level }) => level.id === change.fromLevelId);
        // A level that was never reached: the promotion before this one was refused.
        return liesAhead && !hasLeft ? refused('level_unfinished') : applied(state);
      }
      if (profile.status === 'archived') return refused('is_archived');
      const { rung, next, position } = climb(tally, course);
      if (position < rung.units) return refused('level_unfinished');
      if (!next) return refused('last_level');
      // A level that counts pages starts from 0 after one that counted ayahs.
      return store(
        'promotion',
        { pages: -toPages(rung.stretch && !next.stretch ? tally.units : rung.units) },
        next.level,
      );
    }

    case 'move': {
      const { level } = change;
      if (!level) return store(kindOfMove(change), change);
      const { placement } = profile.stamps;
      if (placement && stampTime(placement) >= stampTime(editedAt)) return { outcome: 'superseded', state };
      const to = judging.curriculum.levels.find((each) => each.id === level.toId && !each.removed);
      if (!to) return refused('level_is_gone');
      // Its pages are a difference from the level that its author saw, which may have been left since.
      const pages =
        profile.levelId === level.fromId ? change.pages : level.positionPages - toPages(tallyOf(state).units);
      return store('correction', { ...change, pages }, to);
    }
  }
}

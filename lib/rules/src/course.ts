import { amountToPages } from './amounts';
import { countedRung, ladderOf, type Curriculum, type LevelFacts, type Rung } from './levels';
import type { Path } from './mushaf/paths';
import type { Measure } from './records';
import type { Profile, ReviewPlan } from './students';

/** What a student is working towards, and at what rate. */
export interface Course extends Measure {
  dailyAmount: number;
  /** The daily amount as pages, with ten verses to one. */
  dailyPages: number;
  /** By the student's own setting, or the circle's review week. */
  reviewOnly: boolean;
  reviewPlan: ReviewPlan;
  level: LevelFacts;
  curriculum: Curriculum;
}

/** The student's level must be among the curriculum's. */
export function courseOf(
  student: Pick<Profile, 'levelId' | 'planType' | 'dailyAmount' | 'reviewOnly' | 'reviewPlan'>,
  curriculum: Curriculum,
  reviewWeek = false,
): Course {
  const { planType, dailyAmount, reviewPlan } = student;
  const level = curriculum.levels.find(({ id }) => id === student.levelId)!;
  return {
    planType,
    weighed: curriculum.levelsFollow !== null && !level.primer,
    dailyAmount,
    dailyPages: amountToPages(planType, dailyAmount),
    reviewOnly: student.reviewOnly || reviewWeek,
    reviewPlan,
    level,
    curriculum,
  };
}

/** The student's own rung on `path`, and those above it. */
export function rungsFrom({ level, curriculum }: Course, path: Path): [Rung, ...Rung[]] {
  const ladder = ladderOf(curriculum, path);
  const at = ladder.findIndex((rung) => rung.level.id === level.id);
  return at < 0 ? [countedRung(level)] : (ladder.slice(at) as [Rung, ...Rung[]]);
}

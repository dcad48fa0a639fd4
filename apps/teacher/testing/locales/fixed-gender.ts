const WOMEN_ONLY = 'Tells the rule of a place for women';
const BOTH = 'Tells a rule that holds for men and women alike';
const ONE_GENDER = 'Is shown for a student of one gender only';

/** Keys whose gendered words are right whoever reads them, each with the reason. */
export const FIXED_GENDER = {
  'admin.sameGenderLine': BOTH,
  'admin.womenOnlyLine': WOMEN_ONLY,
  'facility.womens_centreLine': WOMEN_ONLY,
  admin_gender_change: 'Is shown to a male admin only',
  branch_keeps_archive: WOMEN_ONLY,
  female_admin_needed: WOMEN_ONLY,
  man_in_womens_branch: WOMEN_ONLY,
  man_on_staff: WOMEN_ONLY,
  man_supervises_women: WOMEN_ONLY,
  row_females_only: ONE_GENDER,
  row_males_only: ONE_GENDER,
  same_gender: BOTH,
  students_outside_audience: 'Is shown only for a women-only branch, whose teachers are women',
  women_only: WOMEN_ONLY,
  womens_meeting_link: WOMEN_ONLY,
};

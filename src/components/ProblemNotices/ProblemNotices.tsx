import type { ReactElement } from 'react';
import type { TripProblem } from '../../transit/following/problems';
import { problemText } from '../../wording/following';
import type { ButtonProps } from '../Button';
import { Notice } from '../Notice';

export interface ProblemNoticesProps {
  problems: readonly TripProblem[];
  /** Shown once, with the last problem. */
  action?: ButtonProps;
}

/** Amber where the trip can still be made, and red where it cannot. */
export function ProblemNotices({ problems, action }: ProblemNoticesProps): ReactElement[] {
  return problems.map((problem, index) => (
    <Notice
      key={index}
      icon="alert-outline"
      tone={problem.kind === 'late' || problem.kind === 'tightChange' ? 'warning' : 'danger'}
      text={problemText(problem)}
      action={index === problems.length - 1 ? action : undefined}
    />
  ));
}

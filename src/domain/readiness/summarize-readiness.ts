import { listChecks } from './list-checks';
import { findRecipeBlocker, type ReadinessInput, type ReadinessSubject } from './readiness';
import type { Formatter } from '../format/formatter';
import { capitalizeText } from '../format/text-format';

const SUMMARY_SUBJECTS: readonly ReadinessSubject[] = ['watchBattery', 'alarm', 'devices'];

interface ReadinessSummary {
  hasProblem: boolean;
  /** `Ready. Watch 82%, alarm set, 3 devices online.`, or the worst problem. */
  text: string;
}

export function summarizeReadiness(input: ReadinessInput, formatter: Formatter): ReadinessSummary {
  const checks = listChecks(input, formatter);
  const problems = checks.filter(({ status }) => status === 'problem').map(({ title }) => title);
  if (input.hubStatus === 'failing' && findRecipeBlocker(input) === null) {
    problems.push('Your home hub backup isn’t working');
  }

  const [worstProblem, ...otherProblems] = problems;
  if (worstProblem !== undefined) {
    const suffix = otherProblems.length > 0 ? ` · ${otherProblems.length} more` : '';
    return { hasProblem: true, text: worstProblem + suffix };
  }

  const phrases = SUMMARY_SUBJECTS.flatMap(
    (subject) => checks.find((check) => check.subject === subject)?.summary ?? [],
  );
  const details = phrases.length > 0 ? ` ${capitalizeText(phrases.join(', '))}.` : '';
  return { hasProblem: false, text: `Ready.${details}` };
}

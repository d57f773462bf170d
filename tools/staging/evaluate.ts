import { crossValidate, type ConditionResult } from './cross-validate';
import { runDatasetCommand } from './run-dataset-command';

const HEADER = ['Input', 'Kappa', 'By subject', 'Changes a night', 'Most changes'];

runDatasetCommand('stages:evaluate', (nights) => {
  console.log(`Leave-one-subject-out cross-validation of ${nights.length} subjects\n`);
  const rows = [HEADER, ...crossValidate(nights).map(formatResult)];
  const widths = HEADER.map((_, column) =>
    Math.max(...rows.map((row) => row[column]?.length ?? 0)),
  );
  for (const row of rows) {
    const cells = row.map((cell, column) => cell.padEnd(widths[column] ?? 0));
    console.log(cells.join('  ').trimEnd());
  }
});

function formatResult(result: ConditionResult): string[] {
  const range = [Math.min(...result.subjectKappas), Math.max(...result.subjectKappas)];
  return [
    result.name,
    result.kappa.toFixed(3),
    range.map((kappa) => kappa.toFixed(2)).join(' to '),
    result.meanChangeCount.toFixed(1),
    String(result.maxChangeCount),
  ];
}

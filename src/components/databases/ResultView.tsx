import type { TFunction } from 'i18next';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MAX_CELL_LENGTH,
  type StatementResult,
} from '../../platform/remote/database';
import { Banner, useDialogs } from '../ui';
import { ResultGrid } from './ResultGrid';

function describeResult(t: TFunction, result: StatementResult): string {
  const count = result.rows.length;
  if (result.hadNoTransaction) {
    return t('databases.noTransaction', { command: result.command });
  }
  if (result.isTruncated) {
    return t('databases.truncated', { count });
  }
  if (result.affectedRowCount !== null) {
    return t('databases.affectedRowCount', { count: result.affectedRowCount });
  }
  return result.columns.length > 0
    ? t('databases.rowCount', { count })
    : t('databases.succeeded', { command: result.command });
}

/** The last result with rows, a row count or a warning, so that a closing COMMIT does not hide it. */
function findInitialIndex(results: StatementResult[]): number {
  const index = results
    .map(
      result =>
        result.columns.length > 0 ||
        result.affectedRowCount !== null ||
        result.hadNoTransaction,
    )
    .lastIndexOf(true);
  return index < 0 ? results.length - 1 : index;
}

/** Shows one of a query's results, with a choice if there are several. */
export function ResultView({ results }: { results: StatementResult[] }) {
  const { t } = useTranslation();
  const { chooseOption } = useDialogs();
  const [index, setIndex] = useState(() => findInitialIndex(results));
  const result = results[index];

  async function chooseResult() {
    const chosenIndex = await chooseOption({
      title: t('databases.results'),
      selectedValue: index,
      options: results.map((option, value) => ({
        value,
        label: `${value + 1}. ${option.command}`,
        description: describeResult(t, option),
      })),
    });
    setIndex(chosenIndex ?? index);
  }

  if (!result) {
    return null;
  }
  const isWarning = result.isTruncated || result.hadNoTransaction;
  const chooseAction = {
    label: t('databases.result', { number: index + 1, total: results.length }),
    onPress: chooseResult,
  };
  return (
    <>
      <Banner
        tone={isWarning ? 'warning' : 'success'}
        icon={isWarning ? undefined : CircleCheck}
        message={describeResult(t, result)}
        action={results.length > 1 ? chooseAction : undefined}
      />
      {result.hasClippedCells && (
        <Banner
          tone="warning"
          message={t('databases.clipped', { limit: MAX_CELL_LENGTH })}
        />
      )}
      {result.columns.length > 0 && <ResultGrid key={index} result={result} />}
    </>
  );
}

import { IMPORT_FIELDS } from '@philanthropy/core/imports/fields';
import { describeProblemLocation } from '@philanthropy/core/imports/rules';
import type { Import, ImportProblem, ImportReport } from '@philanthropy/core/imports/schemas';
import { formatCount } from '@philanthropy/core/text/format-count';
import { useState, type ReactNode } from 'react';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { FormatButton } from './format-button';
import { MappingButton } from './mapping-button';

const PAGE_SIZE = 20;

/** Opens the option that settles `problem`, where there is one. */
function SettleButton({ upload, problem }: { upload: Import; problem: ImportProblem }): ReactNode {
  const layout = upload.report?.layout;
  if (!layout || !problem.option) return null;
  if (problem.option !== 'mappings')
    return <FormatButton upload={upload} layout={layout} verb="Choose" />;
  const field = IMPORT_FIELDS[upload.kind].find(({ name }) => name === problem.field);
  return field && <MappingButton upload={upload} layout={layout} field={field} verb="Choose" />;
}

export function ProblemsSection({
  upload,
  report,
}: {
  upload: Import;
  report: ImportReport;
}): ReactNode {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const { problems, problem_count } = report;
  if (problem_count === 0) return null;

  return (
    <Section title="Problems">
      {problems.slice(0, shownCount).map((problem) => (
        <Row key={`${problem.row} ${problem.field} ${problem.message}`}>
          <Column fill gap="xs">
            <Text variant="label">{describeProblemLocation(problem)}</Text>
            <Text variant="small" tone="muted" selectable>
              {problem.message}
            </Text>
          </Column>
          <SettleButton upload={upload} problem={problem} />
        </Row>
      ))}
      {problems.length > shownCount && (
        <Row>
          <Button variant="plain" label="Show more" onPress={() => setShownCount(2 * shownCount)} />
        </Row>
      )}
      {problem_count > problems.length && (
        <Text variant="small" tone="muted">
          This lists the first {formatCount(problems.length, 'problem')}.
        </Text>
      )}
    </Section>
  );
}

import type { ImportProblem } from '@philanthropy/core/imports/schemas';

const MAX_LISTED_PROBLEMS = 1000;
const MAX_EXCERPT_LENGTH = 60;

/** Stops the import: no row can be read until it is settled. `message` is for the user. */
export class FileError extends Error {
  constructor(
    message: string,
    readonly option?: ImportProblem['option'],
  ) {
    super(message);
  }
}

/** Thrown by a cell parser. With an `option`, it concerns the whole column and is listed once. */
export class CellError extends Error {
  constructor(
    message: string,
    readonly option?: ImportProblem['option'],
  ) {
    super(message);
  }
}

export class ProblemList {
  count = 0;
  private readonly listedProblems: ImportProblem[] = [];

  add(problem: ImportProblem): void {
    const isRepeat =
      problem.option !== undefined &&
      this.listedProblems.some(
        ({ option, field }) => option === problem.option && field === problem.field,
      );
    if (isRepeat) return;
    this.count += 1;
    if (this.count <= MAX_LISTED_PROBLEMS) this.listedProblems.push(problem);
  }

  listByRow(): ImportProblem[] {
    return this.listedProblems.toSorted((left, right) => (left.row ?? 0) - (right.row ?? 0));
  }
}

/** The start of a cell, safe to store as JSON and to print to a terminal. */
export function getExcerpt(text: string): string {
  const start = text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
  return start.replace(/[\p{Cc}\p{Cs}]+/gu, ' ').trim();
}

export function quoteText(text: string): string {
  return `“${getExcerpt(text)}”`;
}

const ANSWERS_KEPT = 64;

/** Keeps a pure function's recent answers. Every tap asks about the same few dates, and dates are slow to work out. */
export function remembering<Detail extends string | number, Answer>(
  workOut: (date: string, detail: Detail) => Answer,
): (date: string, detail: Detail) => Answer {
  const answers = new Map<string, Answer>();
  return (date, detail) => {
    const key = `${date} ${detail}`;
    const answer = answers.get(key) ?? workOut(date, detail);
    if (answers.size >= ANSWERS_KEPT) answers.clear();
    answers.set(key, answer);
    return answer;
  };
}

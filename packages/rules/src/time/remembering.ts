const ANSWERS_KEPT = 5000;

/** Keeps the answers of a pure function that is asked the same few questions thousands of times. */
export function remembering<Other = void, Answer = string>(
  compute: (text: string, other: Other) => Answer,
): typeof compute {
  const answers = new Map<string, Answer>();
  return (text, other) => {
    const question = `${text} ${other}`;
    const known = answers.get(question);
    if (known !== undefined) return known;
    if (answers.size >= ANSWERS_KEPT) answers.clear();
    const answer = compute(text, other);
    answers.set(question, answer);
    return answer;
  };
}

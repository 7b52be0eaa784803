import { useRef, useState } from 'react';
import { hasProblems } from '../../rules/validation';
import { describeProblem } from '../../strings/problems';

/** The state of a form. `check(values)` gives its problems, as in rules/validation. */
export function useForm(startingValues, check) {
  const [initial] = useState(startingValues);
  const [values, setValues] = useState(initial);
  const [attempted, setAttempted] = useState(false);
  const submitted = useRef(null);
  const problems = check(values);

  /** The props of one field. What is merely unfinished is not an error before the first attempt. */
  const field = (name) => ({
    value: values[name],
    onChange: (value) => setValues((current) => ({ ...current, [name]: value })),
    error: problems[name]?.unfinished && !attempted ? undefined : describeProblem(problems[name]),
  });

  /**
   * Commits valid values through `save(values)`, and resolves to its result if they were saved.
   * The same values are never saved twice, however often the button is tapped.
   */
  async function submit(save) {
    setAttempted(hasProblems(problems));
    if (hasProblems(problems)) return false;
    if (submitted.current?.values !== values) submitted.current = { values, result: save(values) };
    const result = await submitted.current.result;
    if (!result.saved) submitted.current = null;
    return result.saved && result;
  }

  return {
    values,
    problems,
    field,
    submit,
    isValid: !hasProblems(problems),
    isDirty: Object.keys(initial).some((name) => values[name] !== initial[name]),
    /** Empties the form, unless the user has typed on since `saved` was submitted. */
    clear: (saved) => setValues((current) => (current === saved ? initial : current)),
  };
}

const TOO_SMALL = { string: 'too_short', array: 'too_few' };
const TOO_BIG = { string: 'too_long', array: 'too_many' };
const WRONG_TYPE = { int: 'whole_number', number: 'number' };
const WRONG_FORMAT = { date: 'date', datetime: 'instant', email: 'email' };

function describeIssue(issue) {
  switch (issue.code) {
    case 'custom':
      return issue.params ?? { problem: 'invalid' };
    case 'too_small':
      return { problem: TOO_SMALL[issue.origin] ?? 'too_low', limit: issue.minimum };
    case 'too_big':
      return { problem: TOO_BIG[issue.origin] ?? 'too_high', limit: issue.maximum };
    case 'invalid_format':
      return { problem: WRONG_FORMAT[issue.format] ?? 'invalid' };
    case 'invalid_value':
      return { problem: issue.input == null ? 'required' : 'choice', choices: issue.values };
    default:
      return {
        problem: issue.input == null ? 'required' : (WRONG_TYPE[issue.expected] ?? 'invalid'),
      };
  }
}

/** A zod error map that words issues with an i18next `t`, for forms and the server alike. */
export const wordIssues = (t) => (issue) => {
  const { problem, choices, ...values } = describeIssue(issue);
  return t(`problems.${problem}`, { ...values, choices: choices?.join(', ') });
};

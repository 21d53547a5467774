import { firstGroupIn, hasGroup, patternProblem } from '@scanstead/core/common/patterns.js';
import { useEffect } from 'react';
import { patternFromSample } from './patternFromSample.js';

/** The fields for `matchOn: 'pattern'`. Once a sample and its code are typed, the pattern is filled in. */
export function useMatchPattern({ setValue }, typed) {
  const sample = typed.patternSample.trim();
  const code = typed.patternCode.trim();
  const proposed = sample && code ? patternFromSample(sample, code) : null;

  useEffect(() => {
    if (proposed) setValue('matchPattern', proposed, { shouldDirty: true, shouldValidate: true });
  }, [setValue, proposed]);

  const isMissing = sample && code && !proposed;
  return [
    {
      type: 'code',
      name: 'patternSample',
      label: 'A whole scanned value',
      hint: 'Paste one, such as https://tickets.example/t?id=Q5X9',
    },
    {
      type: 'code',
      name: 'patternCode',
      label: 'The code in it',
      hint: isMissing
        ? 'The value above does not hold this code.'
        : 'As your database has it, such as Q5X9',
    },
    {
      type: 'code',
      name: 'matchPattern',
      label: 'Pattern',
      hint: patternHint(typed.matchPattern, sample),
    },
  ];
}

function patternHint(pattern, sample) {
  if (!pattern || !sample || patternProblem(pattern) || !hasGroup(pattern)) {
    return 'Worked out from the two fields above. Its first group is the code.';
  }
  return `In the value above, this finds ${firstGroupIn(pattern, sample) || 'nothing'}`;
}

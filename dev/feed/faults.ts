/** The ways in which the dev feed can misbehave, with the preview's label for each. */
export const FAULT_LABELS = {
  none: 'Working',
  fail: 'Answers 500',
  delay: 'Delays each answer',
  hang: 'Never answers',
  cut: 'Cuts each transfer',
  unreachable: 'Unreachable',
};

export type Fault = keyof typeof FAULT_LABELS;
